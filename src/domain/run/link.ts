import { cleanOrKept, dateInput, trainNumberInput } from '../inputs';
import { currentStationInput } from '../stations/currentStationInput';

/** `date` is the start date. `boards`, the day of leaving `from`, serves where that is not known. */
export type JourneyParams = Partial<Record<'train' | 'date' | 'boards' | 'from' | 'to', string>>;

/** A journey as far as a link tells it. */
export interface JourneyLink {
  trainNumber: string;
  startDate: string | null;
  boardingDate: string | null;
  fromCode: string | null;
  toCode: string | null;
}

const dateIn = (text?: string) => dateInput.safeParse(text).data ?? null;
/** Text that is no code is kept, so that the screen can say that the train does not call there. */
const stationIn = (text?: string) => (text ? cleanOrKept(currentStationInput, text) : null);

export function readJourneyLink({ train, date, boards, from, to }: JourneyParams) {
  const link: JourneyLink = {
    trainNumber: trainNumberInput.safeParse(train).data ?? '',
    startDate: dateIn(date),
    boardingDate: dateIn(boards),
    fromCode: stationIn(from),
    toCode: stationIn(to),
  };
  const hasBadDate = date ? !link.startDate : Boolean(boards) && !link.boardingDate;
  return { link, hasBadDate };
}
