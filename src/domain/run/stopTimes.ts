import type { ScheduleStop } from '../records/schedule';
import { addDays, istMoment } from '../time';

type Timetabled = Pick<ScheduleStop, 'schArr' | 'schDep' | 'dayOffset'>;

/** One more than `dayOffset` when the halt spans midnight. */
export const departureDayOffset = ({ schArr, schDep, dayOffset }: Timetabled) =>
  schArr !== null && schDep !== null && schDep < schArr ? dayOffset + 1 : dayOffset;

export const scheduledArrivalMs = (startDate: string, stop: Timetabled) =>
  stop.schArr === null ? null : istMoment(startDate, stop.schArr, stop.dayOffset);

export const scheduledDepartureMs = (startDate: string, stop: Timetabled) =>
  stop.schDep === null ? null : istMoment(startDate, stop.schDep, departureDayOffset(stop));

/** The run that leaves `stop` on `boardingDate`, named by the day it left its origin. */
export const runStartDate = (boardingDate: string, stop: Timetabled) =>
  addDays(boardingDate, -departureDayOffset(stop));
