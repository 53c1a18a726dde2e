import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that looks random, but is always the same for the same facts. */
export const chance = (...facts: (string | number)[]) =>
  createHash('sha1').update(facts.join()).digest().readUInt32BE() / 2 ** 32;

export const partWay = (from: number, to: number, share: number) => from + (to - from) * share;
