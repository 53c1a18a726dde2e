import { z } from 'zod';

/** In order of gravity. */
export const RISKS = ['none', 'atRisk', 'gone'] as const;

/** What the traveller already knows, so that nothing is told twice. */
const knownSchema = z.object({
  party: z.string(),
  setback: z.string().nullable(),
  disruption: z.string().nullable(),
  delayMin: z.number(),
  platform: z.string().nullable(),
  /** By the onward ride's id. */
  risks: z.record(z.string(), z.enum(RISKS)),
});
export type Known = z.infer<typeof knownSchema>;

export const watchSchema = z.object({
  /** Names the trip in its notices, which must not hold the PNR. */
  id: z.string(),
  /** The record outlasts being switched off, so that the count of checks does. */
  isOn: z.boolean(),
  checksSpent: z.int(),
  /** When each question was last put, whether or not it was answered. */
  askedAtMs: z.record(z.string(), z.number()),
  known: knownSchema,
});
export type Watch = z.infer<typeof watchSchema>;
