import { z } from 'zod';
import { replyOf } from '@/src/domain/records/reply';
import { examplesSchema, type Example } from '@/src/domain/records/search';
import { istInstant } from '@/src/domain/time';
import { defineRoute } from './route';

export type ListExamples = (nowMs: number) => Example[];

export const examplesRoute = (listExamples?: ListExamples) =>
  defineRoute({
    path: '/v1/examples',
    summary: 'Searches to try on sample data; none with a real provider',
    input: z.object({}),
    reply: replyOf(examplesSchema),
    answer: async (_, source) => ({
      examples: listExamples?.(source.now()) ?? [],
      fetchedAt: istInstant(source.now()),
    }),
  });
