import { mkdir, rm, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { cities } from './metro/cities';
import { describeMap, METRO_ASSETS } from './metro/describe';
import type { Scheme } from './metro/inks';
import type { CityLayout } from './metro/layout';
import { planOf } from './metro/plan';
import { imageFile, renderMap, type ImageKind } from './metro/render';
import { runCommand } from './runCommand';

/** Writes one image, and gives the property that bundles it. */
async function writeImage(city: CityLayout, scheme: Scheme, kind: ImageKind) {
  const { pixels, width, height } = await renderMap(city, scheme, kind);
  // sharp cuts an image down to a palette only on the way to PNG.
  const indexed = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .png({ palette: true, quality: 88, dither: 0 })
    .toBuffer();
  const file = imageFile(city, scheme, kind);
  const { size } = await sharp(indexed)
    .webp({ lossless: true, quality: 100, effort: 5 })
    .toFile(`${METRO_ASSETS}/${file}`);
  console.log(`${file}: ${width} × ${height}, ${Math.round(size / 1000)} kB`);
  return `${kind}: require('./${file}')`;
}

async function writeCity(city: CityLayout) {
  const imagesFor = async (scheme: Scheme) =>
    `${scheme}: { ${await writeImage(city, scheme, 'overview')}, ${await writeImage(city, scheme, 'detail')} }`;
  return `${city.cityId}: { ${await imagesFor('light')}, ${await imagesFor('dark')} }`;
}

async function writeModule(file: string, code: string) {
  const filepath = `${METRO_ASSETS}/${file}`;
  const source = `// Written by \`npm run metro\` from scripts/metro/cities.\n${code}`;
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

runCommand(async () => {
  // A faulty layout throws here, while the old images are still in place.
  const maps = JSON.stringify(cities.map(describeMap));
  const plans = Object.fromEntries(cities.map((city) => [city.cityId, planOf(city)]));
  await rm(METRO_ASSETS, { recursive: true, force: true });
  await mkdir(METRO_ASSETS);

  const images = await Promise.all(cities.map(writeCity));
  await writeModule('images.ts', `export const mapImages = { ${images} };`);
  await writeModule('maps.ts', `export const bundledMaps = ${maps} as const;`);
  await writeModule('plans.ts', `export const metroPlans = ${JSON.stringify(plans)} as const;`);
});
