import { fetchSchedule } from '@/proxy/providers/railradar/schedule';
import { bookedLeg } from '@/src/domain/seats/journey';
import { addDays } from '@/src/domain/time';
import { scheduleData, TODAY } from './seatRailway';

export const seatSchedule = (number) =>
  fetchSchedule(async (_path, schema) => schema.parse(scheduleData(number)), number);

export const seatLeg = async (number, from = 'NZM') =>
  bookedLeg(await seatSchedule(number), { from, to: 'TVC' });

export const openCell = (classCode, days, fareInr, more = {}) => ({
  classCode,
  date: addDays(TODAY, days),
  fareInr,
  status: 'AVAILABLE',
  opensAt: null,
  ...more,
});
