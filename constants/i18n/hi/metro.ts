import type { metro as english } from '../en/metro';

export const metro: typeof english = {};
