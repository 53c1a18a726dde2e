import { fetchLive } from '@/proxy/providers/railradar/live';
import { fetchSchedule } from '@/proxy/providers/railradar/schedule';
import { liveStatusSchema } from '@/src/domain/records/live';
import { scheduleSchema } from '@/src/domain/records/schedule';
import { wireLive, wireSchedule } from './wireTrain';

const answering = (data) => async (_path, schema) => schema.parse(data);

/** A reply's `data` through the real adapter, and checked as the app checks it. */
export const adaptLive = async (data) =>
  liveStatusSchema.parse(await fetchLive(answering(data), data.trainNumber, data.startDate));

export const adaptSchedule = async (data = wireSchedule()) =>
  scheduleSchema.parse(await fetchSchedule(answering(data), data.train.number));

export const liveAt = (at, options = {}) => adaptLive(wireLive({ at, ...options }));

export const stopOf = ({ stops }, code) => stops.find((stop) => stop.stationCode === code);
