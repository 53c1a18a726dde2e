import type { RailProvider } from '../provider';
import { fetchBetween } from './between';
import { fetchBoard } from './board';
import type { RailRadarCall } from './call';
import { fetchStationNames, fetchTrainEnds, fetchTrainNames } from './directory';
import { fetchDisruptions } from './disruptions';
import { fetchLive } from './live';
import { fetchPnr } from './pnr';
import { fetchSchedule } from './schedule';
import { fetchFare, fetchSeats } from './seats';

export const railRadar = (call: RailRadarCall, now = Date.now): RailProvider => ({
  live: (trainNumber, startDate) => fetchLive(call, trainNumber, startDate),
  schedule: (trainNumber) => fetchSchedule(call, trainNumber),
  pnr: (pnr) => fetchPnr(call, pnr),
  between: (search) => fetchBetween(call, search),
  seats: (search) => fetchSeats(call, search),
  fare: (search) => fetchFare(call, search),
  board: (stationCode) => fetchBoard(call, stationCode, now()),
  disruptions: () => fetchDisruptions(call),
  stationNames: () => fetchStationNames(call),
  trainNames: () => fetchTrainNames(call),
  trainEnds: () => fetchTrainEnds(call),
});
