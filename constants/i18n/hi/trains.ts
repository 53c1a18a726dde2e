import type { trains as english } from '../en/trains';

export const trains: typeof english = {};
