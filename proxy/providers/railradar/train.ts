import type { TrainType } from '@/src/domain/records/train';

interface TrainLabels {
  number: string;
  name: string;
  type?: string | null;
}

/** The first that fits wins: "Jan Shatabdi" contains "Shatabdi", and "DEMU" contains "EMU". */
const TYPE_RULES: [label: keyof TrainLabels, pattern: RegExp, type: TrainType][] = [
  ['type', /vande\W*bharat/i, 'VandeBharat'],
  ['type', /rajdhani/i, 'Rajdhani'],
  ['type', /jan\W*shataba?di/i, 'Superfast'],
  ['type', /shataba?di/i, 'Shatabdi'],
  ['type', /tejas/i, 'Tejas'],
  ['type', /duronto/i, 'Duronto'],
  ['type', /passenger|\bde?mu\b/i, 'Passenger'],
  ['type', /\bm?emu\b|suburban|mmts|namo\W*bharat/i, 'EMU'],
  ['type', /train on demand|special|tourist|parcel/i, 'Special'],
  ['number', /^0/, 'Special'],
  ['name', /\bmail\b/i, 'Mail'],
  ['type', /super\W*fast|garib\W*rath|humsafar|sampark\W*kranti/i, 'Superfast'],
  ['type', /antyodaya|double\W*decker|\buday\b|gatimaan/i, 'Superfast'],
];

/** The railway numbers its trains by kind. */
const TYPE_BY_NUMBER: [pattern: RegExp, type: string][] = [
  [/^[3469]/, 'EMU'],
  [/^[57]/, 'Passenger'],
  [/^8/, 'Tejas'],
  [/^(12|20|22)/, 'Superfast'],
];

export function trainType({ number, name, type }: TrainLabels): TrainType {
  const labels = {
    number,
    name,
    type: type || (TYPE_BY_NUMBER.find(([pattern]) => pattern.test(number))?.[1] ?? ''),
  };
  return TYPE_RULES.find(([label, pattern]) => pattern.test(labels[label]))?.[2] ?? 'Express';
}

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** The days that a train leaves its origin, Monday first. */
export function originRunDays(train: {
  runDays?: readonly string[] | null;
  runningDaysBitmap?: number | null;
}): boolean[] {
  const named = train.runDays?.map((day) => day.slice(0, 3).toLowerCase());
  const bitmap = train.runningDaysBitmap ?? 0;
  return WEEKDAYS.map((day, index) =>
    named?.length ? named.includes(day) : (bitmap & (1 << index)) !== 0,
  );
}
