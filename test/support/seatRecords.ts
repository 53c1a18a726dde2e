import { fetchSchedule } from '@/proxy/providers/railradar/schedule';
import { bookedLeg } from '@/src/domain/seats/journey';
import { scheduleData } from './seatRailway';

export const seatSchedule = (number) =>
  fetchSchedule(async (_path, schema) => schema.parse(scheduleData(number)), number);

export const seatLeg = async (number, from = 'NZM') =>
  bookedLeg(await seatSchedule(number), { from, to: 'TVC' });
