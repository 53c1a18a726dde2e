import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ensureTimetable } from '@/scripts/timetable/ensureTimetable';
import { openTimetable } from '@/src/domain/timetable/file';
import { sharedPath } from '../support/needs';

/** The packed all-India timetable, whatever `TIMETABLE_SOURCE` says. It needs `../shared`. */
export async function wholeTimetableFile() {
  const folder = path.resolve('build/whole-timetable');
  return (await ensureTimetable({ source: sharedPath('data/timetable'), folder })).file;
}

export const wholeTimetable = async () => openTimetable(readFileSync(await wholeTimetableFile()));
