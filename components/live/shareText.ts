import { trueNowMs } from '@/src/device/clock';
import type { LiveStatus } from '@/src/domain/records/live';
import { istDate } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';
import type { Headline } from './headline';
import { joined, platformWords } from './stopWords';

/** Read later and elsewhere, so it names the run and dates the report. */
export function shareText(live: LiveStatus, told: Headline, isSample: boolean, wording: Wording) {
  const { t, date, dayMonth, time, moment, delay } = wording;
  const { updatedAt } = live;
  const isLeaving = told.stop?.progress === 'here';
  return [
    isSample && `${t('sample_data')}: ${t('sample_data_hint')}`,
    t('live_share_title', {
      train: live.trainNumber,
      name: live.trainName,
      date: date(live.startDate),
    }),
    joined(told.lead, told.delayMin !== undefined && delay(told.delayMin)),
    joined(
      told.label ? `${told.label}: ${told.title}` : told.title,
      told.time &&
        t(isLeaving ? 'live_share_leaves' : 'live_share_arrives', {
          time: moment(told.time.atMs, trueNowMs()),
        }),
      told.stop?.platform && platformWords(live, told.stop, null, wording),
    ),
    updatedAt &&
      t('live_share_as_of', {
        time: `${dayMonth(istDate(Date.parse(updatedAt)))}, ${time(updatedAt)}`,
      }),
  ]
    .filter(Boolean)
    .join('\n');
}
