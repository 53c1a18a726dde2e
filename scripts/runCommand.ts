import { config } from 'dotenv';

/** Runs a script with the settings of `.env`, and reports its failure in one line. */
export function runCommand(command: () => Promise<unknown>) {
  config({ quiet: true });
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
