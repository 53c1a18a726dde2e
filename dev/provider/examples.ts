import type { Example } from '@/src/domain/records/search';
import { runsOn } from '@/src/domain/runDays';
import { addDays, istDate } from '@/src/domain/time';
import { pnrExamples } from './pnr';
import { reportOf, type Run, runsAround, runUnderWay } from './runs';
import { findTrain, nextStartDate } from './timetable';

const example = (
  kind: Example['kind'],
  en: string,
  hi: string,
  params: Example['params'],
): Example => ({ kind, params, label: { en, hi } });

function liveExamples(nowMs: number) {
  const today = istDate(nowMs);
  const todays = (number: string) => ({ train: findTrain(number), startDate: today });
  const underWay = (number: string) => runUnderWay(findTrain(number), nowMs);
  const waiting = ['12952', '04002']
    .flatMap((number) => runsAround(findTrain(number), nowMs))
    .filter((run) => reportOf(run, nowMs).status === 'not-started');
  const resting = ['12432', '12910'].map(todays).find(({ train }) => !runsOn(train.runDays, today));

  const live = (en: string, hi: string, run?: Run) =>
    run ? example('live', en, hi, { train: run.train.number, date: run.startDate }) : [];
  return [
    live('Running now', 'अभी चल रही है', underWay('12951') ?? underWay('12627')),
    live('Running late', 'देर से चल रही है', underWay('12138')),
    live(
      'Yet to start',
      'अभी चली नहीं',
      waiting.find((run) => run.startDate === today) ?? waiting[0],
    ),
    live('Four-day run', 'चार दिन का सफ़र', { ...todays('22504'), startDate: addDays(today, -3) }),
    live('Diverted', 'मार्ग बदला', underWay('16345')),
    live('Rescheduled', 'समय बदला', todays('13008')),
    live('Cancelled', 'रद्द', todays('19024')),
    live('No live report', 'लाइव जानकारी नहीं', underWay('11058')),
    live('Does not run today', 'आज नहीं चलती', resting),
  ].flat();
}

/** Searches worth trying, each true to its label at `nowMs`. */
export function sampleExamples(nowMs: number): Example[] {
  const date = addDays(istDate(nowMs), 1);
  const seats = (en: string, hi: string, journey: string, params?: Example['params']) => {
    const [train = '', from = '', to = '', classCode = ''] = journey.split(' ');
    return example('seats', en, hi, {
      train,
      from,
      to,
      date,
      quota: 'GN',
      class: classCode,
      ...params,
    });
  };
  const weeklyDate = nextStartDate(findTrain('12910'), date);
  return [
    ...liveExamples(nowMs),
    ...pnrExamples(),
    seats('All six classes', 'सभी छह श्रेणियाँ', '04002 NDLS MMCT 3A'),
    seats('Dynamic fare', 'बदलता किराया', '12951 MMCT NDLS 3A'),
    seats('Tatkal', 'तत्काल', '12627 SBC NDLS SL', { quota: 'TQ' }),
    seats('Weekly train', 'साप्ताहिक ट्रेन', '12910 NZM BDTS 3E', { date: weeklyDate }),
    seats('Boarding midway', 'बीच के स्टेशन से', '12904 KOTA BDTS SL'),
    seats('Day train', 'दिन की ट्रेन', '12127 CSMT PUNE 2S'),
    seats('Cancelled train', 'रद्द ट्रेन', '19024 NDLS MMCT SL'),
    example('trains', 'Delhi to Mumbai', 'दिल्ली से मुंबई', { from: 'NDLS', to: 'MMCT', date }),
    example('trains', 'Bhopal to Agra', 'भोपाल से आगरा', { from: 'BPL', to: 'AGC', date }),
    example('board', 'New Delhi', 'नई दिल्ली', { station: 'NDLS' }),
    example('board', 'Mathura', 'मथुरा', { station: 'MTJ' }),
    example('schedule', 'Mumbai Rajdhani', 'मुंबई राजधानी', { train: '12951' }),
    example('schedule', 'Three days a week', 'हफ़्ते में तीन दिन', { train: '12432' }),
    example('schedule', 'Longest run', 'सबसे लंबा सफ़र', { train: '22504' }),
    example('schedule', 'Halts everywhere', 'हर स्टेशन पर ठहराव', { train: '04543' }),
  ];
}
