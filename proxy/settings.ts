import { homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

export const USUAL_CLIENT_REQUESTS_PER_MIN = 600;

/** Takes `30000`, `30,000` and `1,00,000`. */
const count = z
  .string()
  .overwrite((text) => text.replace(/[,_ ](?=\d{2})/g, ''))
  .regex(/^[1-9]\d{0,14}$/, 'It must be a whole number above 0.')
  .transform(Number);

const addressRange = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const settingsSchema = z.object({
  PORT: z.coerce
    .number('It must be a whole number up to 65535.')
    .int()
    .min(0)
    .max(65535)
    .default(8080),
  HOST: z.string().default('0.0.0.0'),
  RAIL_API_KEY: z.string('It is not set. Put your RailRadar key in the environment or in .env.'),
  RAIL_API_URL: z
    .url({
      protocol: /^https?$/,
      error: 'It must be an address that starts with https:// or http://.',
    })
    .default('https://api.railradar.in/v1'),
  RAIL_API_CALLS_PER_MIN: count.default(30),
  RAIL_API_CALLS_PER_MONTH: count.default(30_000),
  RAIL_API_RENEWAL_DAY: z
    .string()
    .regex(/^(0?[1-9]|[12]\d|3[01])$/, 'It must be a day of the month, from 1 to 31.')
    .transform(Number)
    .optional(),
  CLIENT_REQUESTS_PER_MIN: count.default(USUAL_CLIENT_REQUESTS_PER_MIN),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((item) => addressRange.safeParse(item.trim()).success),
      'List the addresses of your load balancers, such as loopback or 10.0.0.0/8.',
    )
    .optional(),
  REDIS_URL: z
    .url({
      protocol: /^rediss?$/,
      error: 'It must be an address that starts with redis:// or rediss://.',
    })
    .optional(),
  STATE_DIR: z.string().optional(),
  TIMETABLE_FILE: z.string().optional(),
  METRICS_TOKEN: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** `NAME=` in a `.env` file means that the setting is not given. */
export const withoutBlanks = (env: Environment): Environment =>
  Object.fromEntries(
    Object.entries(env).flatMap(([name, text]) => (text?.trim() ? [[name, text.trim()]] : [])),
  );

/** For the commands only. A server that a test or a replay creates counts its calls in memory. */
export const withDefaultStateDir = (env: Environment): Environment => ({
  ...env,
  STATE_DIR: env.STATE_DIR?.trim() || path.join(homedir(), '.local', 'state', 'seeti'),
});

export function readSettings(env: Environment): Settings {
  const { data, error } = settingsSchema.safeParse(withoutBlanks(env));
  if (data) return data;
  throw new Error(error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('\n'));
}
