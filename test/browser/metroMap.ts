import { expect } from './fixtures';

/** The open map, once both of its images have loaded. */
export async function loadedMap(page, name) {
  const map = page.getByRole('img', { name });
  const loadedCount = () =>
    map.locator('img').evaluateAll((images) => images.filter((img) => img.naturalWidth).length);
  await expect.poll(loadedCount).toBe(2);
  return map;
}

export const expectWidth = (map, width) =>
  expect.poll(async () => (await map.boundingBox()).width).toBeCloseTo(width, 2);
