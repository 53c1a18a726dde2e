import type { pnr as english } from '../en/pnr';

export const pnr: typeof english = {};
