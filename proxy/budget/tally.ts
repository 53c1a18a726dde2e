import { z } from 'zod';

/**
 * A grow-only counter (a CRDT) of calls. Each row belongs to one process and one day or second, so
 * copies that have drifted apart merge without losing a call or counting one twice.
 */
export const tallySchema = z.array(
  z.object({ id: z.string(), lastAtMs: z.number(), calls: z.number() }),
);
export type Tally = z.infer<typeof tallySchema>;

export const rowsSince = (tally: Tally, sinceMs: number) =>
  tally.filter(({ lastAtMs }) => lastAtMs >= sinceMs);

export const totalOf = (tally: Tally) => tally.reduce((sum, { calls }) => sum + calls, 0);

export const withOneMore = (tally: Tally, id: string, lastAtMs: number): Tally => [
  ...tally.filter((row) => row.id !== id),
  { id, lastAtMs, calls: (tally.find((row) => row.id === id)?.calls ?? 0) + 1 },
];

export function mergeTallies(one: Tally, other: Tally): Tally {
  const rows = new Map(one.map((row) => [row.id, row]));
  for (const row of other) if (row.calls > (rows.get(row.id)?.calls ?? 0)) rows.set(row.id, row);
  return [...rows.values()];
}
