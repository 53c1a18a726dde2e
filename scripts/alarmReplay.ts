import { Console } from 'node:console';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseJourneys } from '@/test/journeys/journey';
import { replayAll } from '@/test/journeys/replay';
import { scoreByKind } from '@/test/journeys/score';
import type { Platform } from '@/test/phone/options';

async function replayFile(file: string, platform: Platform) {
  // npm runs scripts from the project's root, wherever it was called.
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '', file), 'utf8');
  const journeys = parseJourneys(text);
  if (journeys.length === 0) throw new Error('there are no journeys in it');

  const results = await replayAll(journeys, {
    platform,
    onReplay: (replay) => console.log(JSON.stringify(replay)),
  });
  new Console(process.stderr).table(scoreByKind(results));
  const unscored = journeys.filter(
    ({ entersAt, arrivesAt }) => entersAt == null || arrivesAt == null,
  );
  if (unscored.length > 0) {
    console.error(`Not judged, for want of entersAt and arrivesAt: ${unscored.length}.`);
  }
}

const given = process.argv.slice(2);
const [file, ...extra] = given.filter((argument) => argument !== '--ios');
if (!file || extra.length > 0) {
  console.error(
    'Usage: npm run -s alarm:replay -- FILE [--ios]\nFILE holds one journey a line, as JSON.',
  );
  process.exit(2);
}
replayFile(file, given.includes('--ios') ? 'ios' : 'android').catch((error: Error) => {
  console.error(`${file}: ${error.message}`);
  process.exitCode = 1;
});
