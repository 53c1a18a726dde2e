import { z } from 'zod';
import { hasPosition } from '@/src/domain/geo';
import { currentStationCode } from '@/src/domain/stations/formerCodes';

/** A field that a reply can do without: missing, null and malformed all read as null. */
export const orNull = <T extends z.ZodType>(schema: T) =>
  // Without the default, each missing field would build an error only to have it caught.
  schema.nullable().default(null).catch(null);

export const optionalText = orNull(z.string().trim().min(1));

/** Every station code of a reply is read with this, so no record holds a former one. */
export const stationCodeField = z.string().overwrite((code) => currentStationCode(code.trim()));
export const optionalStationCode = orNull(stationCodeField.min(1));

/** No distance, delay or speed comes near a million. */
export const optionalNumber = orNull(z.number().gt(-1e6).lt(1e6));

/** "0" and "-" stand for a platform that has not been allotted. */
export const optionalPlatform = orNull(
  z
    .union([z.string(), z.number()])
    .transform((platform) => String(platform).trim())
    .refine((platform) => /[1-9a-z]/i.test(platform)),
);

export const positionOrNulls = (place?: { lat: number | null; lng: number | null } | null) =>
  place && hasPosition(place) ? { lat: place.lat, lng: place.lng } : { lat: null, lng: null };

export const coachesOf = (formation: string) => formation.split(/[\s,-]+/).filter(Boolean);

/** Every row repeats its formation (`ENG-D1-D2`). This keeps each distinct one once. */
export function indexCoachOrders(formations: (string | null)[]) {
  const distinct = [...new Set(formations.filter((formation) => formation !== null))];
  return {
    coachOrders: distinct.map(coachesOf),
    indexes: formations.map((formation) => (formation ? distinct.indexOf(formation) : null)),
  };
}
