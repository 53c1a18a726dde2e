import { trueNowMs } from '@/src/device/clock';
import { liveStatusSchema } from '@/src/domain/records/live';
import { replyOf, type Reply } from '@/src/domain/records/reply';
import { scheduleSchema, type Schedule } from '@/src/domain/records/schedule';
import { DAY_MS, istDate } from '@/src/domain/time';
import { timetableSchedule } from '@/src/domain/timetable/schedule';
import { cachedQuery, type RailQuery } from './query';
import { outranksTimetable, timetableProvenance } from './timetable';

const liveReplySchema = replyOf(liveStatusSchema);
export const scheduleReplySchema = replyOf(scheduleSchema);

export const trainUrl = (trainNumber: string) => `/v1/trains/${encodeURIComponent(trainNumber)}`;

export const liveQuery = (trainNumber: string, startDate: string) =>
  cachedQuery(liveReplySchema, {
    url: `${trainUrl(trainNumber)}/live`,
    params: { date: startDate },
  });

/** `startDate` matters only to the timetable, which knows of seasonal times. */
export const scheduleQuery = (
  trainNumber: string,
  startDate = istDate(trueNowMs()),
): RailQuery<Reply<Schedule>> => ({
  ...cachedQuery(scheduleReplySchema, { url: `${trainUrl(trainNumber)}/schedule` }, DAY_MS),
  byTimetable: {
    key: startDate,
    isEnough: ({ timetable }) => !timetable?.isOlder,
    answer(timetable, saved) {
      if (saved && outranksTimetable(saved, timetable)) return saved;
      const schedule = timetableSchedule(timetable, trainNumber, startDate);
      return schedule ? { ...timetableProvenance(timetable), ...schedule } : saved;
    },
  },
});
