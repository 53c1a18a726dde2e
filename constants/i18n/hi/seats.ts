import type { seats as english } from '../en/seats';

export const seats: typeof english = {};
