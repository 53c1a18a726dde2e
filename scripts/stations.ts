import 'dotenv/config';
import { parseArgs } from 'node:util';
import { buildStations, ensureStations } from './stations/ensureStations';

async function main() {
  const { values } = parseArgs({ options: { 'if-stale': { type: 'boolean' } } });
  await (values['if-stale'] ? ensureStations() : buildStations());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
