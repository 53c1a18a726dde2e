/** Seeti's mark, an engine sounding its whistle: strokes on a 48 × 48 grid. */
export const BRAND_MARK = {
  gridSize: 48,
  strokeWidth: 2.8,
  path: [
    'M13 31v-7a11 9 0 0 1 22 0v7a6 6 0 0 1-6 6H19a6 6 0 0 1-6-6z',
    'M13 25.5h22M19 31.3h.01M29 31.3h.01',
    'M18.5 37l-4 6M29.5 37l4 6',
    'M24 5v5M14.5 7.5l2.7 4M33.5 7.5l-2.7 4',
  ].join(''),
};
