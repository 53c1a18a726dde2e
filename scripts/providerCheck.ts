import { createInterface } from 'node:readline/promises';
import { parseArgs } from 'node:util';
import { config } from 'dotenv';
import { z } from 'zod';
import { readSettings } from '@/proxy/settings';
import { pnrInput, trainNumberInput } from '@/src/domain/inputs';
import { istDate } from '@/src/domain/time';
import { checkProvider } from './providerCheck/checkProvider';

/** Asked for, since npm would print an argument and the shell would remember it. */
async function askForPnr() {
  if (!process.stdin.isTTY) return '';
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  return terminal
    .question('A current PNR, or Enter to skip that call: ')
    .finally(() => terminal.close());
}

async function main() {
  config({ quiet: true });
  const { RAIL_API_URL: url, RAIL_API_KEY: key } = readSettings(process.env);
  const { values } = parseArgs({ options: { train: { type: 'string', default: '12951' } } });
  const train = trainNumberInput.parse(values.train);
  const pnr = pnrInput
    .optional()
    .parse((process.env.CHECK_PNR ?? (await askForPnr())).trim() || undefined);
  const isAllWell = await checkProvider({
    url,
    key,
    train,
    pnr,
    today: istDate(Date.now()),
    print: console.log,
  });
  process.exitCode = isAllWell ? 0 : 1;
}

main().catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 2;
});
