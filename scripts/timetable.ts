import { parseArgs } from 'node:util';
import { runCommand } from './runCommand';
import { buildTimetable, ensureTimetable } from './timetable/ensureTimetable';

runCommand(async () => {
  const { values } = parseArgs({ options: { 'if-stale': { type: 'boolean' } } });
  await (values['if-stale'] ? ensureTimetable() : buildTimetable());
});
