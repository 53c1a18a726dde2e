import { LANGUAGES } from '@/constants/i18n';
import { boardQuery } from '@/src/api/boardQuery';
import { RailError } from '@/src/api/client';
import { savedOrFetched, type RailQuery } from '@/src/api/query';
import { liveQuery } from '@/src/api/trainQueries';
import type { AlarmDraft } from '@/src/domain/alarm/alarm';
import {
  chooseStop,
  choosePositions,
  isRestDay,
  likelyStartDate,
} from '@/src/domain/alarm/destination';
import { linkRun, readReport, runWithoutRoute, sleepsUntilMs } from '@/src/domain/alarm/run';
import type { Provenance } from '@/src/domain/records/reply';
import { networkPosition } from '@/src/domain/stations/packedRows';
import { routeQuery } from '@/src/stores/savedRoutes';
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

/** Gathers what an alarm needs, from the network if there is one. It saves nothing. */
export async function prepareAlarm(request: AlarmRequest): Promise<PreparedAlarm> {
  const { stationCode, trainNumber = null } = request;
  const ask = createAsker();
  const route = trainNumber ? await ask(routeQuery(trainNumber)) : null;
  const schedule = route?.reply;
  if (!schedule && route?.refusal === 'notFound') return { problem: 'trainNotFound' };

  const startDate =
    request.startDate ?? (schedule && likelyStartDate(schedule, stationCode, Date.now()));
  const stop = schedule && chooseStop(schedule, stationCode, startDate ?? null, Date.now());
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
  if (trainNumber && startDate) {
    draft.run = stop ? linkRun(schedule, stop, startDate, position) : runWithoutRoute(startDate);
    if (sleepsUntilMs(draft, Date.now())) {
      if (schedule && isRestDay(schedule, startDate)) return { problem: 'doesNotRun' };
    } else {
      const live = await ask(liveQuery(trainNumber, startDate));
      if (live.refusal === 'doesNotRun') return { problem: 'doesNotRun' };
      draft.report = live.reply && readReport(live.reply, draft, Date.now());
    }
  }
  const isPositionUnconfirmed = !providerPosition && Boolean(station?.isPositionDoubtful);
  return { problem: null, draft, isPositionUnconfirmed };
}
