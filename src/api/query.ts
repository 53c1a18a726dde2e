import type { z } from 'zod';
import { trueNowMs } from '@/src/device/clock';
import type { Provenance, Reply } from '@/src/domain/records/reply';
import type { Timetable } from '@/src/domain/timetable/file';
import { askProxy, type RailRequest } from './client';
import { purposeParams, type FetchOptions } from './purpose';
import { cacheResponse, readCachedResponse } from './responseCache';
import { readTimetable } from './timetable';

/** One question for the proxy, and where its last answer is kept. Usable without React. */
export interface RailQuery<T> {
  key: string;
  /** How long an answer is good enough to show without asking again. */
  freshForMs: number;
  fetch(options?: FetchOptions): Promise<T>;
  readSaved(): Promise<T | null>;
  /** For a question that the timetable can answer too. */
  byTimetable?: {
    /** What its answer depends on, besides the query's key. */
    key?: string;
    /** Chooses between the timetable and the provider's saved copy. Null when neither knows. */
    answer(timetable: Timetable, saved: T | null): T | null;
    /** Whether the provider would likely only confirm this answer, so that its call can wait. */
    isEnough?(answer: T): boolean;
  };
}

/** A GET whose every success is kept in the response cache. */
export function cachedQuery<T extends Provenance>(
  schema: z.ZodType<T>,
  { url, params = {} }: Pick<RailRequest, 'url' | 'params'>,
  freshForMs = 0,
): RailQuery<Reply<T>> {
  const key = `${url} ${JSON.stringify(params, Object.keys(params).sort())}`;
  return {
    key,
    freshForMs,
    readSaved: () => readCachedResponse(key, schema),
    async fetch(options) {
      const reply = await askProxy(schema, {
        url,
        params: { ...params, ...purposeParams(options) },
      });
      void cacheResponse(key, reply);
      return reply;
    },
  };
}

/** Spares a call while the saved copy is fresh. A sample call costs nothing, so it is always made. */
export async function savedOrFetched<T extends Provenance>(
  query: RailQuery<T>,
  options?: FetchOptions,
): Promise<T> {
  const saved = query.freshForMs > 0 ? await query.readSaved() : null;
  const isFresh =
    saved &&
    !saved.stale &&
    !saved.sample &&
    trueNowMs() - Date.parse(saved.fetchedAt) < query.freshForMs;
  return isFresh ? saved : query.fetch(options);
}

/** The best answer that needs no request: the provider's saved copy, or the timetable's. */
export async function readOffline<T>(query: RailQuery<T>): Promise<T | null> {
  const saved = await query.readSaved().catch(() => null);
  if (!query.byTimetable) return saved;
  const timetable = await readTimetable();
  return timetable ? query.byTimetable.answer(timetable, saved) : saved;
}

export async function isTimetableEnough<T>({ byTimetable }: RailQuery<T>) {
  if (!byTimetable?.isEnough) return false;
  const timetable = await readTimetable();
  const answer = timetable && byTimetable.answer(timetable, null);
  return answer !== null && byTimetable.isEnough(answer);
}

/** The provider's answer if it can be had, or else the offline one. Rejects when there is neither. */
export const bestAnswer = <T extends Provenance>(query: RailQuery<T>, options?: FetchOptions) =>
  savedOrFetched(query, options).catch(
    async (error: unknown): Promise<T> => (await readOffline(query)) ?? Promise.reject(error),
  );
