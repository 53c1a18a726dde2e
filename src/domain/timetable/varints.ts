/** A place in a record of varints: seven bits a byte, lowest first, the top bit meaning "more". */
export interface Cursor {
  bytes: Uint8Array;
  at: number;
  end: number;
}

export const recordAt = (bytes: Uint8Array, starts: Uint32Array, index: number): Cursor => ({
  bytes,
  at: starts[index]!,
  end: starts[index + 1]!,
});

export function readNumber(cursor: Cursor): number {
  let byte = cursor.bytes[cursor.at++]!;
  let value = byte & 0x7f;
  for (let shift = 7; byte > 0x7f; shift += 7) {
    byte = cursor.bytes[cursor.at++]!;
    value |= (byte & 0x7f) << shift;
  }
  return value;
}

export function varintBytes(numbers: readonly number[]): number[] {
  const bytes: number[] = [];
  for (let value of numbers) {
    for (; value > 0x7f; value >>>= 7) bytes.push((value & 0x7f) | 0x80);
    bytes.push(value);
  }
  return bytes;
}

export const counted = (numbers: readonly number[]) => [numbers.length, ...numbers];

export function readCounted(cursor: Cursor): number[] {
  const numbers: number[] = [];
  for (let left = readNumber(cursor); left > 0; left--) numbers.push(readNumber(cursor));
  return numbers;
}

export const PAIR_SHIFT = 2;
const ESCAPE = (1 << PAIR_SHIFT) - 1;

/** A number that is nearly always 0, 1 or 2 rides in the low bits of another, which saves a byte. */
export const paired = (main: number, small: number) =>
  small < ESCAPE ? [(main << PAIR_SHIFT) | small] : [(main << PAIR_SHIFT) | ESCAPE, small];

/** The small number of a pair just read. The main one is `pair >> PAIR_SHIFT`. */
export const readSmall = (cursor: Cursor, pair: number) =>
  (pair & ESCAPE) === ESCAPE ? readNumber(cursor) : pair & ESCAPE;

/** 0, -1, 1, -2… as 0, 1, 2, 3… */
export const zigzag = (signed: number) => (signed << 1) ^ (signed >> 31);
export const unzigzag = (folded: number) => (folded >>> 1) ^ -(folded & 1);
