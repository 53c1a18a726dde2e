import type { Translate } from '@/constants/i18n';

export const trainCount = (t: Translate, count: number) =>
  t(count === 1 ? 'trains_count_one' : 'trains_count', { count });
