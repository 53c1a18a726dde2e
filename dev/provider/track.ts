import { CORRIDORS } from './corridors';
import { type Place, placeOf } from './places';

export interface Milepost {
  place: Place;
  km: number;
  isExpressHalt: boolean;
}

const corridors = Object.values(CORRIDORS).map((text) =>
  [...text.matchAll(/(\w+) (\d+)/g)].map(([, code = '', km]): Milepost => ({
    place: placeOf(code.toUpperCase()),
    km: Number(km),
    isExpressHalt: code === code.toUpperCase(),
  })),
);

export const indexOfPlace = (rows: { place: Place }[], code: string | undefined) =>
  rows.findIndex(({ place }) => place.code === code);

function stretch(fromCode: string, toCode: string): Milepost[] {
  for (const corridor of corridors) {
    const [from, to] = [indexOfPlace(corridor, fromCode), indexOfPlace(corridor, toCode)];
    if (from < 0 || to < 0) continue;
    const posts = from < to ? corridor.slice(from, to + 1) : corridor.slice(to, from + 1).reverse();
    return posts.map((post) => ({ ...post, km: Math.abs(post.km - posts[0]!.km) }));
  }
  throw new Error(`No corridor joins ${fromCode} and ${toCode}.`);
}

/** Every place on the way, with km from the first. Each two neighbours share a corridor. */
export function trackThrough(codes: string[]): Milepost[] {
  return codes.slice(1).reduce<Milepost[]>((track, code, index) => {
    const startKm = track.at(-1)?.km ?? 0;
    const onward = stretch(codes[index]!, code).map((post) => ({ ...post, km: startKm + post.km }));
    return [...track.slice(0, -1), ...onward];
  }, []);
}
