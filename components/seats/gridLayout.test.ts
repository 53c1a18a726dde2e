import { gridLayout } from './gridLayout';

test.each([
  [320, 1, 6],
  [360, 1.15, 6],
  [360, 1.3, 3],
  [320, 2, 3],
  [320, 3, 2],
  [1440, 2, 3],
])('%d px at %d times the text size has %d dates abreast', (width, fontScale, columns) => {
  expect(gridLayout({ width, fontScale })).toMatchObject({ columns, hasDateHeader: columns === 6 });
});
