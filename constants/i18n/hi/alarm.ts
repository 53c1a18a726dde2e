import type { alarm as english } from '../en/alarm';

export const alarm: typeof english = {};
