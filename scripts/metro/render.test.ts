import { readdirSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { bundledMaps } from '@/assets/metro/maps';
import { metroPlans } from '@/assets/metro/plans';
import { cities } from './cities';
import { describeMap, METRO_ASSETS } from './describe';
import { drawCity } from './draw';
import { papers } from './inks';
import { SHEET_CORNER } from './layout';
import { buildNetwork } from './network';
import { planOf } from './plan';
import { imageFile, rasterise, renderMap } from './render';

const PX_PER_UNIT = 8;
const CLEARANCE = 0.4;
const LETTER_WIDTH = 0.55;

/**
 * The grid points where a label comes near other ink or the sheet's edge. The network and each
 * fattened label are painted half transparent, so a pixel is more than half covered only by two.
 */
async function collisions(city) {
  const { network, labels } = drawCity(city, papers.light);
  const [left, top] = SHEET_CORNER;
  const edge = `<rect x="${left}" y="${top}" width="100%" height="100%" fill="none" stroke-width="2"/>`;
  const sheets = [
    `<g opacity="0.5">${network.join('')}</g>`,
    ...[edge, ...labels].map(
      (label) =>
        `<g opacity="0.5" stroke="red" stroke-width="${CLEARANCE}" stroke-linejoin="round">${label}</g>`,
    ),
  ];
  const { pixels, width, height } = await rasterise(city, sheets, PX_PER_UNIT);
  const points = new Set();
  for (let index = 0; index < width * height; index++) {
    if (pixels[index * 4 + 3] <= 140) continue;
    points.add(
      [left + (index % width) / PX_PER_UNIT, top + index / width / PX_PER_UNIT]
        .map(Math.round)
        .join(),
    );
  }
  return [...points];
}

describe.each(cities)('$cityId', (city) => {
  test('no label touches another label, a line, a marker or the edge', async () => {
    expect(await collisions(city)).toEqual([]);
  });

  test('no name set at a corner is centred on the next station of a level line', () => {
    const { stations } = buildNetwork(city);
    const misleading = stations.filter(({ at: [x, y], side: [east, south], labelRows }) => {
      const halfWidth = (LETTER_WIDTH * Math.max(...labelRows.map((row) => row.length))) / 2;
      const middle = x + east * (1 + halfWidth);
      return (
        east &&
        south &&
        stations.some(({ at }) => at[1] === y && Math.abs(at[0] - middle) < halfWidth / 2)
      );
    });
    expect(misleading.map(({ name }) => name)).toEqual([]);
  });

  test.each([
    ['light', 'detail'],
    ['light', 'overview'],
    ['dark', 'detail'],
    ['dark', 'overview'],
  ])('the bundled %s %s image is what `npm run metro` draws', async (scheme, kind) => {
    const { pixels, width, height } = await renderMap(city, scheme, kind);
    const bundled = sharp(`${METRO_ASSETS}/${imageFile(city, scheme, kind)}`);
    expect(await bundled.metadata()).toMatchObject({ width, height });
    expect(Math.max(width, height)).toBeLessThanOrEqual(4096);

    const stored = await bundled.ensureAlpha().raw().toBuffer();
    let differing = 0;
    for (let index = stored.length - 1; index >= 0; index--) {
      // The palette shifts edge pixels a little; a changed letter or line flips them.
      if ((stored[index] - pixels[index]) ** 2 > 100 ** 2) differing++;
    }
    expect(differing).toBe(0);
  });
});

test('the bundled list describes the layouts', () => {
  expect(bundledMaps).toMatchObject(cities.map(describeMap));
});

test.each(cities)('the bundled network of $cityId follows its drawn tracks', (city) => {
  expect(metroPlans[city.cityId]).toEqual(planOf(city));
  const offTrack = metroPlans[city.cityId].services.flatMap(({ course }) =>
    course.slice(1).filter(([x, y], at) => {
      const [across, down] = [Math.abs(x - course[at][0]), Math.abs(y - course[at][1])];
      return Math.min(across, down, Math.abs(across - down)) > 1;
    }),
  );
  expect(offTrack).toEqual([]);
});

test('all the images together take at most 1.6 MB', () => {
  const sizes = readdirSync(METRO_ASSETS)
    .filter((file) => file.endsWith('.webp'))
    .map((file) => statSync(`${METRO_ASSETS}/${file}`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_600_000);
});

test.each([
  ['nothing on a clear map', 'North Gate @10,20 >n; South Gate @20,20', false],
  ['a label on a label', 'North Gate @10,20 >n; South Gate @14,20', true],
  ['a label on a line', 'North Gate @10,20 >e; South Gate @20,20', true],
  ['a label off the sheet', 'North Gate @10,20 >n; South Gate @37,20', true],
])('the collision check finds %s', async (_, route, collides) => {
  const line = { name: 'Line 1', colour: 'red', tags: '10,25', routes: [route] };
  const city = { title: 'Test', version: '2026-01', size: [40, 30], keyAt: [2, 3], lines: [line] };
  expect((await collisions(city)).length > 0).toBe(collides);
});
