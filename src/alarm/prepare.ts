import { LANGUAGES } from '@/constants/i18n';
import { boardQuery } from '@/src/api/boardQuery';
import { hasProvider } from '@/src/api/service';
import { liveQuery } from '@/src/api/trainQueries';
import { trueNowMs } from '@/src/device/clock';
import { usesLocation, type AlarmDraft } from '@/src/domain/alarm/alarm';
import { choosePositions } from '@/src/domain/alarm/destination';
import { linkRun, runWithoutRoute } from '@/src/domain/alarm/linkedRun';
import { stationPositions } from '@/src/domain/alarm/reach';
import { readReport } from '@/src/domain/alarm/readReport';
import { nearlyDueAtMs } from '@/src/domain/alarm/sleep';
import type { Position } from '@/src/domain/geo';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Provenance, Reply } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import { journeyStops, type Ends } from '@/src/domain/run/journey';
import { mayStartOn, type Run } from '@/src/domain/run/run';
import { runStatus } from '@/src/domain/run/status';
import { networkPosition } from '@/src/domain/stations/packedRows';
import { istDate } from '@/src/domain/time';
import { findRun } from '@/src/queries/findRun';
import { routeQuery } from '@/src/queries/routeQuery';
import { markedJourneys } from '@/src/stores/markedJourneys';
import { findStation, stationName } from '@/src/stores/stations';
import { createAsker, type Asker } from './asker';
import { listedEntry } from './reports';

export interface AlarmRequest {
  stationCode: string;
  trainNumber?: string | null;
  /** The day the run leaves its origin. Without it, the run that the traveller most likely means. */
  startDate?: string | null;
  boardingCode?: string | null;
  /** The run is a ticket's, so the alarm can sleep until boarding. */
  isBooked?: boolean;
  isMeeting?: boolean;
  /** The phone's, which helps to choose the run. */
  position?: Position | null;
}

/**
 * `noPosition`, `needsTrain`: an alarm without a position, or for meeting a train, needs a run's
 * times. `notOnRoute`: the train does not arrive at that station, or only starts there.
 */
export type AlarmProblem =
  'noPosition' | 'needsTrain' | 'trainNotFound' | 'notOnRoute' | 'doesNotRun';

type PreparedAlarm =
  | { problem: AlarmProblem }
  | {
      problem: null;
      draft: AlarmDraft;
      /** Only a doubtful bundled position is known, and the provider could not be asked. */
      isPositionUnconfirmed: boolean;
      /** Nothing could say that there is such a train, or that it calls at the station. */
      isTrainUnconfirmed: boolean;
      /** Set when the run's times are the bundled timetable's. */
      timetable: Provenance['timetable'];
    };

async function locateStation(destCode: string, schedule: Schedule | null, asker: Asker) {
  const station = findStation(destCode);
  const onRoute = schedule?.path.filter(({ code }) => code === destCode) ?? [];
  const place =
    onRoute.find(networkPosition) ?? (await asker.ask(boardQuery(destCode))).reply?.station;
  const provided = (place && networkPosition(place)) ?? station?.learnedPosition ?? null;
  const [position, otherPosition = null] = choosePositions(
    station?.bundledPosition ?? null,
    provided,
  );
  const givenName = onRoute[0]?.name ?? place?.name;
  return {
    destCode,
    destNames: Object.fromEntries(
      LANGUAGES.map((language) => [language, stationName(destCode, language, givenName)]),
    ),
    destLat: position?.lat ?? null,
    destLng: position?.lng ?? null,
    otherPosition,
    isPositionUnconfirmed: !provided && Boolean(station?.isPositionDoubtful),
  };
}

/** The bundled timetable may be out of date, so it rules out nothing that a provider could know. */
const canRuleOut = (schedule: Reply<Schedule> | null): schedule is Reply<Schedule> =>
  schedule !== null && !(schedule.timetable && (hasProvider() || schedule.timetable.isOlder));

interface Known {
  schedule: Reply<Schedule> | null;
  ends: Ends;
  confidence: { isCertain: boolean; isGuessed: boolean; isInDoubt: boolean };
}

/** The draft with its run and the run's report; null if the train does not run that day. */
async function withRun(draft: AlarmDraft, run: Run, known: Known, asker: Asker) {
  const { schedule, ends, confidence } = known;
  const { trainNumber, startDate } = run;

  function link(live: LiveStatus | null) {
    const stops = schedule && journeyStops(schedule.stops, ends, live);
    if (!stops) return runWithoutRoute(startDate, trueNowMs());
    const from = ends.fromCode ? stops.from : null;
    const [station = null] = stationPositions(draft);
    const facts = { ...confidence, startDate, isBundled: Boolean(schedule.timetable) };
    return linkRun(schedule, { ...facts, from, to: stops.to, station }, trueNowMs());
  }

  const timetabled = link(null);
  const hasReport = trueNowMs() >= nearlyDueAtMs(timetabled);
  const [live, listed] = await Promise.all([
    hasReport ? asker.ask(liveQuery(trainNumber, startDate)) : null,
    listedEntry(run, draft.isSample, { mayFetch: !asker.isUnreachable && !timetabled.isFarOff }),
  ]);
  const isRestDay = canRuleOut(schedule) && !mayStartOn(schedule, startDate);
  if (live?.refusal === 'doesNotRun' || (isRestDay && !live?.reply)) return null;
  const status = runStatus({ startDate, schedule, report: live?.reply, listed }, trueNowMs());
  const linked = { ...draft, run: link(live?.reply ?? null) };
  const hasNews = status && (live?.reply ?? listed);
  return { ...linked, report: hasNews ? readReport(status, linked, trueNowMs()) : null };
}

function guessRun(schedule: Schedule, ends: Ends, { isMeeting, position }: AlarmRequest) {
  // Someone with a ticket for next week clears the date to say that they are on board now.
  const markedDates = markedJourneys(schedule.train.number)
    .map(({ startDate }) => startDate)
    .filter((startDate) => startDate <= istDate(trueNowMs()));
  return findRun(schedule, { ...ends, markedDates, position: isMeeting ? null : position });
}

/** Gathers what an alarm needs, from the network if there is one. It saves nothing. */
export async function prepareAlarm(request: AlarmRequest): Promise<PreparedAlarm> {
  const { stationCode, trainNumber = null, isBooked = false, isMeeting = false } = request;
  const asker = createAsker();
  const route = trainNumber
    ? await asker.ask(routeQuery(trainNumber, request.startDate ?? undefined))
    : null;
  const schedule = route?.reply ?? null;
  if (!schedule && route?.refusal === 'notFound') return { problem: 'trainNotFound' };

  // A boarding station left over from another choice of train or stop is dropped.
  const onlyStop: Ends = { toCode: stationCode };
  const served = [{ ...onlyStop, fromCode: request.boardingCode }, onlyStop].find(
    (each) => schedule && journeyStops(schedule.stops, each),
  );
  if (!served && canRuleOut(schedule)) return { problem: 'notOnRoute' };
  const ends = served ?? onlyStop;

  const { isPositionUnconfirmed, ...destination } = await locateStation(
    stationCode,
    schedule,
    asker,
  );
  const unlinked: AlarmDraft = {
    ...destination,
    trainNumber,
    trainName: schedule?.train.name ?? null,
    isSample: schedule?.sample ?? false,
    isMeeting,
    run: null,
    report: null,
  };
  const guess =
    schedule && served && !request.startDate ? await guessRun(schedule, ends, request) : null;
  const startDate = request.startDate ?? guess?.startDate;
  const confidence = {
    isCertain: isBooked && !isMeeting && !guess,
    isGuessed: guess !== null,
    isInDoubt: guess?.isInDoubt ?? false,
  };
  const known = { schedule, ends, confidence };
  const draft =
    trainNumber && startDate
      ? await withRun(unlinked, { trainNumber, startDate }, known, asker)
      : unlinked;
  if (!draft) return { problem: 'doesNotRun' };
  if (!usesLocation(draft) && !draft.run?.notBeforeMs) {
    return { problem: isMeeting ? 'needsTrain' : 'noPosition' };
  }
  const isTrainUnconfirmed = trainNumber !== null && !served;
  return {
    problem: null,
    draft,
    isPositionUnconfirmed,
    isTrainUnconfirmed,
    timetable: schedule?.timetable,
  };
}
