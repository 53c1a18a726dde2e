import { RailError } from '@/src/api/client';
import { readOffline, savedOrFetched, type RailQuery } from '@/src/api/query';
import type { Provenance } from '@/src/domain/records/reply';

/** Gives the provider's answer, or the phone's own. On a weak signal it waits out one timeout only. */
export function createAsker() {
  const asker = {
    isUnreachable: false,
    async ask<T extends Provenance>(query: RailQuery<T>) {
      try {
        if (asker.isUnreachable) throw new RailError('unavailable');
        return { reply: await savedOrFetched(query), refusal: null };
      } catch (error) {
        const refusal = error instanceof RailError ? error.kind : null;
        asker.isUnreachable = refusal === 'unavailable';
        return { reply: await readOffline(query), refusal };
      }
    },
  };
  return asker;
}
export type Asker = ReturnType<typeof createAsker>;
