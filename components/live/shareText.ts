import type { ShownRun } from '@/hooks/useLiveRun';
import { bestArrival } from '@/src/domain/run/bestTimes';
import { istDate } from '@/src/domain/time';
import { disruptionWords } from '@/src/wording/disruption';
import type { WordingContext } from '@/src/wording/runWording';
import { headline } from './headline';
import { nameOf } from './runWords';
import { joined, platformWords } from './stopWords';

/** Read later and elsewhere, so it names the run, dates the report and counts nothing down. */
export function shareText(run: ShownRun, url: string, context: WordingContext) {
  const { status: live, own, disruption } = run;
  const { wording, nowMs } = context;
  const { t, date, dayMonth, time, moment, delay } = wording;
  const told = headline(live, own, context);
  const platform = told.stop && run.platforms.get(told.stop);
  const change = disruption && disruptionWords(disruption, run.ends, context);
  const destination = own.to !== told.stop && own.to?.progress !== 'skipped' ? own.to : undefined;
  const arrival = destination && bestArrival(live, destination);

  function timeWords(atMs: number, isDeparture = false) {
    const [arrives, leaves] =
      live.source === 'timetable'
        ? (['live_share_due_in', 'live_share_due_out'] as const)
        : (['live_share_arrives', 'live_share_leaves'] as const);
    return t(isDeparture ? leaves : arrives, { time: moment(atMs, nowMs) });
  }

  return [
    run.isSample && `${t('sample_data')}: ${t('sample_data_hint')}`,
    t('live_share_title', {
      train: live.trainNumber,
      name: live.trainName,
      date: date(live.startDate),
    }),
    change && joined(change.title, change.detail),
    joined(told.lead, told.delayMin !== undefined && delay(told.delayMin)),
    joined(
      told.label ? `${told.label}: ${told.title}` : told.title,
      told.time && timeWords(told.time.atMs, told.time.isDeparture),
      told.stop && platform && platformWords(live, told.stop, platform, wording),
    ),
    destination &&
      arrival &&
      joined(`${t('run_my_stop')}: ${nameOf(destination, context)}`, timeWords(arrival.atMs)),
    live.asOfMs === null
      ? live.source === 'timetable' && t('live_share_by_timetable')
      : t('live_share_as_of', { time: `${dayMonth(istDate(live.asOfMs))}, ${time(live.asOfMs)}` }),
    url,
  ]
    .filter(Boolean)
    .join('\n');
}
