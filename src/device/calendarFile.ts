import type { Notice } from './pushGateway';

/** Null on a phone, which shows its own reminders. */
export const saveCalendarFile = null as ((notice: Notice, atMs: number) => void) | null;
