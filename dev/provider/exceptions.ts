import type { Call } from './call';
import { exceptionOf } from './live';
import { reportOf, runsAround } from './runs';
import { TRAINS } from './timetable';

export function exceptionsReply({ nowMs }: Call) {
  const trains = TRAINS.filter(
    (train) => train.isCancelled ?? train.divertedVia ?? train.rescheduledByMin,
  )
    .flatMap((train) => runsAround(train, nowMs))
    .map((run) => {
      const exception = exceptionOf(reportOf(run, nowMs));
      return {
        trainNumber: run.train.number,
        startDate: run.startDate,
        primaryType: exception?.type,
        message: exception?.message,
        exceptions: [exception],
      };
    });
  return { summary: { updatedAt: new Date(nowMs).toISOString() }, trains };
}
