import { createReadStream, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { openTimetable } from '@/src/domain/timetable/file';
import { runCommand } from './runCommand';
import { answer } from './timetable/ask';
import { ensureTimetable } from './timetable/ensureTimetable';

runCommand(async () => {
  const [questions, ...extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!questions || extra.length > 0) {
    throw new Error(
      'Give one file of questions, or - for standard input: npm run -s timetable:ask -- FILE',
    );
  }
  const { file, edition } = await ensureTimetable();
  if (!edition) throw new Error('There is no timetable to ask. Set TIMETABLE_SOURCE.');
  const timetable = openTimetable(readFileSync(file));

  const input = questions === '-' ? process.stdin : createReadStream(questions);
  let lineNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    lineNumber++;
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(answer(timetable, line.trim())));
    } catch (error) {
      // The line still gets an answer, so that the later ones stay beside their questions.
      const message = `${questions}, line ${lineNumber}: ${(error as Error).message}`;
      console.log(JSON.stringify({ error: { code: 'BAD_INPUT', message } }));
      console.error(message);
      process.exitCode = 1;
    }
  }
});
