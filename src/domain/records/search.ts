import { z } from 'zod';

/** A question put to one of the screens: its name and its link's parameters. */
export const searchSchema = z.object({
  kind: z.enum(['live', 'pnr', 'trains', 'seats', 'board', 'schedule']),
  params: z.record(z.string(), z.string()),
});
export type Search = z.infer<typeof searchSchema>;

const exampleSchema = searchSchema.extend({
  label: z.object({ en: z.string() }).catchall(z.string()),
});
export type Example = z.infer<typeof exampleSchema>;

/** Searches worth trying on the sample provider. A real provider has none. */
export const examplesSchema = z.object({ examples: z.array(exampleSchema) });
