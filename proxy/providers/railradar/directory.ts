import { z } from 'zod';
import { stationCodeInput, trainNumberInput } from '@/src/domain/inputs';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import type { TrainEnds } from '../provider';
import type { RailRadarCall } from './call';

/** The lists hold blank names, and codes that no route would accept. Those are left out. */
const namesBy = (codeInput: z.ZodType<string>) =>
  z
    .record(z.string(), z.unknown())
    .transform((listed) => {
      const names: Record<string, string> = {};
      for (const [code, name] of Object.entries(listed)) {
        const isUsable = typeof name === 'string' && codeInput.safeParse(code).data === code;
        if (isUsable && name.trim()) names[code] = name.trim();
      }
      return names;
    })
    .refine((names) => Object.keys(names).length > 0, 'No usable names');

/** A station that is listed under both its codes keeps the name of the current one. */
export async function fetchStationNames(call: RailRadarCall) {
  const names = await call('/lookup/stations', namesBy(stationCodeInput));
  return Object.fromEntries(
    Object.entries(names).map(([listedCode, name]) => {
      const code = currentStationCode(listedCode);
      return [code, names[code] ?? name];
    }),
  );
}

export const fetchTrainNames = (call: RailRadarCall) =>
  call('/lookup/trains', namesBy(trainNumberInput));

export async function fetchTrainEnds(call: RailRadarCall) {
  const ends: TrainEnds = {};
  for (const line of (await call('/lookup/trains/compressed', z.string())).split('\n')) {
    const [listed, , origin, destination] = line.split('|').map((field) => field.trim());
    const number = trainNumberInput.safeParse(listed).data;
    if (number && origin && destination)
      ends[number] = [currentStationCode(origin), currentStationCode(destination)];
  }
  return ends;
}
