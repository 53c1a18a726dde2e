import { LANGUAGES } from '@/constants/i18n';
import { boardQuery } from '@/src/api/boardQuery';
import { RailError } from '@/src/api/client';
import { savedOrFetched, type RailQuery } from '@/src/api/query';
import { liveQuery } from '@/src/api/trainQueries';
import { trueNowMs } from '@/src/device/clock';
import type { AlarmDraft } from '@/src/domain/alarm/alarm';
import {
  arrivalsAt,
  chooseStop,
  choosePositions,
  isRestDay,
  possibleStartDates,
  stopSeenAhead,
} from '@/src/domain/alarm/destination';
import { isNearlyDue, linkRun, readReport, runWithoutRoute } from '@/src/domain/alarm/run';
import type { Provenance } from '@/src/domain/records/reply';
import type { Schedule, ScheduleStop } from '@/src/domain/records/schedule';
import { networkPosition } from '@/src/domain/stations/packedRows';
import { routeQuery } from '@/src/queries/routeQuery';
import { findStation, stationName } from '@/src/stores/stations';

export interface AlarmRequest {
  stationCode: string;
  trainNumber?: string | null;
  /** The day the run leaves its origin. Without it, the run that is next at the station. */
  startDate?: string | null;
}

/** `notOnRoute`: the train does not arrive at that station, or only starts there. */
export type AlarmProblem = 'noPosition' | 'trainNotFound' | 'notOnRoute' | 'doesNotRun';

type PreparedAlarm =
  | { problem: AlarmProblem }
  | {
      problem: null;
      draft: AlarmDraft;
      /** Only a doubtful bundled position is known, and the provider could not be asked. */
      isPositionUnconfirmed: boolean;
    };

/** Gives the provider's answer, or the saved one. On a weak signal it waits out one timeout only. */
function createAsker() {
  let isUnreachable = false;
  return async <T extends Provenance>(query: RailQuery<T>) => {
    try {
      if (isUnreachable) throw new RailError('unavailable');
      return { reply: await savedOrFetched(query), refusal: null };
    } catch (error) {
      const refusal = error instanceof RailError ? error.kind : null;
      isUnreachable = refusal === 'unavailable';
      return { reply: await query.readSaved().catch(() => null), refusal };
    }
  };
}

/** Null when a very late run cannot be ruled out: the next one's timetable would delay the ring. */
async function guessStartDate(
  schedule: Schedule,
  stop: ScheduleStop,
  ask: ReturnType<typeof createAsker>,
) {
  const { likely, ifVeryLate } = possibleStartDates(schedule, stop, trueNowMs());
  if (!ifVeryLate || ifVeryLate === likely) return likely;
  const { reply, refusal } = await ask(liveQuery(schedule.train.number, ifVeryLate));
  if (stopSeenAhead(schedule, stop.stationCode, reply)) return ifVeryLate;
  return !reply && refusal === 'unavailable' ? null : likely;
}

/** Gathers what an alarm needs, from the network if there is one. It saves nothing. */
export async function prepareAlarm(request: AlarmRequest): Promise<PreparedAlarm> {
  const { stationCode, trainNumber = null } = request;
  const ask = createAsker();
  const route = trainNumber ? await ask(routeQuery(trainNumber)) : null;
  const schedule = route?.reply;
  if (!schedule && route?.refusal === 'notFound') return { problem: 'trainNotFound' };

  const stop = schedule && arrivalsAt(schedule, stationCode)[0];
  if (schedule && !stop) return { problem: 'notOnRoute' };

  const station = findStation(stationCode);
  const destCode = stop?.stationCode ?? station?.code ?? stationCode;
  const place =
    schedule?.path.find((point) => point.code === destCode && networkPosition(point)) ??
    (await ask(boardQuery(destCode))).reply?.station;
  const providerPosition = (place && networkPosition(place)) ?? station?.learnedPosition ?? null;
  const [position, otherPosition = null] = choosePositions(
    station?.bundledPosition ?? null,
    providerPosition,
  );
  if (!position) return { problem: 'noPosition' };

  const givenName = stop?.stationName ?? place?.name;
  const draft: AlarmDraft = {
    trainNumber,
    trainName: schedule?.train.name ?? null,
    isSample: schedule?.sample ?? false,
    run: null,
    report: null,
    destCode,
    destNames: Object.fromEntries(
      LANGUAGES.map((language) => [language, stationName(destCode, language, givenName)]),
    ),
    destLat: position.lat,
    destLng: position.lng,
    otherPosition,
  };
  const startDate = request.startDate ?? (stop && (await guessStartDate(schedule, stop, ask)));
  if (trainNumber && startDate) {
    const runTo = (call?: ScheduleStop | null) =>
      schedule && call
        ? linkRun(schedule, call, startDate, position, trueNowMs())
        : runWithoutRoute(startDate, trueNowMs());
    draft.run = runTo(schedule && chooseStop(schedule, destCode, startDate, trueNowMs()));
    if (isNearlyDue(draft.run, trueNowMs())) {
      const live = await ask(liveQuery(trainNumber, startDate));
      if (live.refusal === 'doesNotRun') return { problem: 'doesNotRun' };
      const nextCall = schedule && stopSeenAhead(schedule, destCode, live.reply);
      if (nextCall) draft.run = runTo(nextCall);
      draft.report = live.reply && readReport(live.reply, draft, trueNowMs());
    } else if (schedule && isRestDay(schedule, startDate)) {
      return { problem: 'doesNotRun' };
    }
  }
  const isPositionUnconfirmed = !providerPosition && Boolean(station?.isPositionDoubtful);
  return { problem: null, draft, isPositionUnconfirmed };
}
