import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

export const sharedPath = (...parts: string[]) => path.resolve('..', 'shared', ...parts);

/** A RailRadar reply from the reference folder, such as `live-running`. */
export const recordedReply = (name: string) =>
  JSON.parse(readFileSync(sharedPath('provider/samples/railradar', `${name}.json`), 'utf8'));

export const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });

const isPresent = {
  Chromium: () => chromiumPath !== null,
  Redis: () => which.sync('redis-server', { nothrow: true }) !== null,
  '../shared': () => existsSync(sharedPath('provider')),
};

/** Whether a suite's outside need is met. `.ci/run` turns a missing one into a failure. */
export function has(need: keyof typeof isPresent): boolean {
  if (isPresent[need]()) return true;
  if (process.env.REQUIRE_ALL_SUITES) throw new Error(`This suite needs ${need}.`);
  process.stderr.write(`Skipping the tests that need ${need}: it is missing.\n`);
  return false;
}
