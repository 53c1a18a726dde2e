import { createHash } from 'node:crypto';

/** Repeatable chance: the same seed gives the same draws. */
export function seededRandom(seed: string) {
  let draws = 0;
  const fraction = () =>
    createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (least: number, most: number) => least + fraction() * (most - least),
    chance: (probability: number) => fraction() < probability,
    pick: <T>(choices: readonly T[]) => choices[Math.floor(fraction() * choices.length)] as T,
  };
}

export type Random = ReturnType<typeof seededRandom>;
