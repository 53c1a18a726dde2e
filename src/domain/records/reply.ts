import { z } from 'zod';

export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const clockSchema = z.string().regex(/^\d\d:\d\d$/);

/** Monday first. */
export const runDaysSchema = z.array(z.boolean()).length(7);

const provenanceSchema = z.object({
  /** When the provider gave it. */
  fetchedAt: instantSchema,
  /** An older copy, served because the provider failed. */
  stale: z.literal(true).optional(),
  /** Invented by the sample provider. */
  sample: z.literal(true).optional(),
});
export type Provenance = z.infer<typeof provenanceSchema> & {
  /** Worked out on the phone from its timetable, so never sent or stored. `month` is `YYYY-MM`. */
  timetable?: { month: string; isOlder: boolean };
};

/** A record as the proxy sends it. */
export type Reply<T> = T & Provenance;
export const replyOf = <Shape extends z.ZodRawShape>(record: z.ZodObject<Shape>) =>
  record.extend(provenanceSchema.shape);

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** With status 422. */
    runDays: runDaysSchema.optional(),
    /** With status 503, while the reservation system is closed for the night. */
    reopensAt: instantSchema.optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
