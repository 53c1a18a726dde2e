import type { Example } from '@/src/domain/records/search';

export interface SampleTicket {
  label: Example['label'];
  train: string;
  from: string;
  to: string;
  classCode: string;
  quota?: string;
  /** Boards on the first run day at least this many days ahead, or is on the train now. */
  boards: number | 'underWay';
  isCharted?: boolean;
  trainCancelStatus?: string;
  /** The status at booking, and now. */
  passengers: [string, string][];
  /** What the chart gives each passenger, where that is not where the queue has got to. */
  atChart?: string[];
  /** It is dated from every check, not only the first, so that it always shows the same case. */
  isTimeless?: boolean;
}

const RAJDHANI = { train: '12951', from: 'MMCT', to: 'NDLS', classCode: '3A' };
const KARNATAKA = { train: '12627', from: 'SBC', to: 'NDLS', classCode: 'SL' };

export const SAMPLE_TICKETS: Record<string, SampleTicket> = {
  '2000000001': {
    ...KARNATAKA,
    label: { en: 'On the train now', hi: 'अभी ट्रेन में' },
    classCode: '3A',
    boards: 'underWay',
    isTimeless: true,
    isCharted: true,
    passengers: [
      ['CNF/B2/41/LB', 'CNF/B2/41/LB'],
      ['GNWL/3', 'CNF/B2/43/UB'],
    ],
  },
  '2000000002': {
    ...RAJDHANI,
    label: { en: 'Six passengers, mixed', hi: 'छह यात्री, अलग-अलग स्थिति' },
    boards: 10,
    passengers: [
      ['GNWL/3', 'CNF/B4/41/LB'],
      ['GNWL/14', 'RAC/6'],
      ['GNWL/53', 'WL/34'],
      ['GNWL/78', 'WL/59'],
      ['NOSB', 'NOSB'],
      ['GNWL/79', 'CAN'],
    ],
    atChart: ['CNF/B4/41/LB', 'CNF/B4/42/MB', 'CNF/B4/43/UB', 'RAC/B4/47/SL'],
  },
  '2000000003': {
    ...KARNATAKA,
    label: { en: 'RAC', hi: 'RAC' },
    boards: 4,
    passengers: [['GNWL/24', 'RAC/9']],
    atChart: ['CNF/S2/12/LB'],
  },
  '2000000004': {
    ...RAJDHANI,
    label: { en: 'Remote location waitlist', hi: 'रिमोट लोकेशन प्रतीक्षा सूची' },
    from: 'BRC',
    boards: 6,
    passengers: [['RLWL/13', 'RLWL13/WL10']],
  },
  '2000000005': {
    ...KARNATAKA,
    label: { en: 'Tatkal waitlist', hi: 'तत्काल प्रतीक्षा सूची' },
    quota: 'TQ',
    boards: 1,
    passengers: [['TQWL/15', 'TQWL/12']],
  },
  '2000000006': {
    ...KARNATAKA,
    label: { en: 'Chart prepared, still waitlisted', hi: 'चार्ट तैयार, फिर भी प्रतीक्षा में' },
    quota: 'PQ',
    boards: 0,
    isCharted: true,
    passengers: [
      ['PQWL/35', 'PQWL/7'],
      ['PQWL/36', 'PQWL/8'],
    ],
  },
  '2000000007': {
    ...RAJDHANI,
    label: { en: 'First AC before the chart', hi: 'चार्ट से पहले फ़र्स्ट एसी' },
    classCode: '1A',
    boards: 3,
    passengers: [['CNF', 'CNF']],
  },
  '2000000008': {
    label: { en: 'Train cancelled', hi: 'ट्रेन रद्द' },
    train: '19024',
    from: 'ASR',
    to: 'MMCT',
    classCode: 'SL',
    boards: 2,
    trainCancelStatus: 'Train is cancelled',
    passengers: [['RAC/11', 'RAC/4']],
  },
  '2000000009': {
    label: { en: 'RAC berth in AC Economy', hi: 'एसी इकॉनमी में RAC बर्थ' },
    train: '12903',
    from: 'BDTS',
    to: 'ASR',
    classCode: '3E',
    boards: 0,
    isCharted: true,
    passengers: [['GNWL/9', 'RAC/M1/31/SL']],
  },
  '2000000010': {
    ...RAJDHANI,
    label: { en: 'Boards after midnight', hi: 'आधी रात के बाद चढ़ना' },
    from: 'RTM',
    boards: 1,
    passengers: [['CNF/B3/9/LB', 'CNF/B3/9/LB']],
  },
  '2000000011': {
    label: { en: 'Connects with the midnight one', hi: 'आधी रात वाली से आगे की ट्रेन' },
    train: '12925',
    from: 'NZM',
    to: 'ASR',
    classCode: '3A',
    boards: 1,
    passengers: [['CNF/B1/23/SL', 'CNF/B1/23/SL']],
  },
  '2000000012': {
    ...RAJDHANI,
    label: { en: 'WL 12, ten days ahead', hi: 'WL 12, दस दिन बाद' },
    boards: 10,
    isTimeless: true,
    passengers: [['GNWL/31', 'WL/12']],
  },
  '4000000001': {
    label: { en: 'Boards on the train’s second day', hi: 'ट्रेन के दूसरे दिन चढ़ना' },
    train: '12432',
    from: 'ALLP',
    to: 'TVC',
    classCode: '3A',
    boards: 0,
    passengers: [
      ['CNF/B2/17/LB', 'CNF/B2/17/LB'],
      ['CNF/B2/20/LB', 'CNF/B2/20/LB'],
    ],
  },
};
