import { size } from '@/constants/spacing';
import { typeScale } from '@/constants/typography';
import { GRID_DAYS } from '@/src/domain/seats/journey';

/** Six dates need the width that the page's gutters would take. */
export const GRID_EDGE = 6;
export const CELL_GAP = 3;

/** What a fare such as ≈₹2,245 needs. */
const CELL_MIN_WIDTH = 47;
/** The width of the longest status word, CANCELLED, in ems. */
const LONGEST_WORD_EM = 5.9;

/** Text too large for six dates abreast gets three or two, and each cell then names its date. */
export function gridLayout({ width, fontScale }: { width: number; fontScale: number }) {
  const rowWidth = Math.min(width, size.column) - 2 * GRID_EDGE;
  const roomIn = (columns: number) => ((rowWidth + CELL_GAP) / columns - CELL_GAP) / fontScale;
  const columns = [GRID_DAYS, 3].find((count) => roomIn(count) >= CELL_MIN_WIDTH) ?? 2;
  return {
    columns,
    hasDateHeader: columns === GRID_DAYS,
    wordSize: Math.min(typeScale.caption.fontSize, (roomIn(columns) - 2) / LONGEST_WORD_EM),
  };
}

export type GridLayout = ReturnType<typeof gridLayout>;
