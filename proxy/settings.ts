import { z } from 'zod';

const count = z.coerce.number().int().positive();

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  RAIL_API_KEY: z.string('It is not set.'),
  RAIL_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.railradar.in/v1'),
  RAIL_API_CALLS_PER_MIN: count.default(30),
  RAIL_API_CALLS_PER_MONTH: count.default(30_000),
  CLIENT_REQUESTS_PER_MIN: count.default(600),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** `NAME=` in a `.env` file means that the setting is not given. */
export const withoutBlanks = (env: Environment): Environment =>
  Object.fromEntries(
    Object.entries(env).flatMap(([name, text]) => (text?.trim() ? [[name, text.trim()]] : [])),
  );

export function readSettings(env: Environment): Settings {
  const { data, error } = settingsSchema.safeParse(withoutBlanks(env));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}
