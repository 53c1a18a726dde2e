import type { Quota } from '../inputs';

/** One class of one journey. */
export interface SeatSearch {
  trainNumber: string;
  from: string;
  to: string;
  date: string;
  classCode: string;
  quota: Quota;
}

/** The railway's status text for each date that the provider returned. */
export interface SeatCalendar {
  days: { date: string; text: string }[];
}

export interface Fare {
  totalInr: number;
}
