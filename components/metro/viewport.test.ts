import fc from 'fast-check';
import { confine, fitScale, zoomAbout } from './viewport';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const sizes = (min, max) => fc.record({ width: between(min, max), height: between(min, max) });
const stages = fc.record({ sheet: sizes(500, 2048), frame: sizes(100, 1200) });
const viewports = fc.record({ scale: between(0, 9), x: between(-9e3, 9e3), y: between(-9e3, 9e3) });

test('along each axis the sheet covers the frame or is centred in it', () => {
  fc.assert(
    fc.property(stages, viewports, (stage, wanted) => {
      const { scale, x, y } = confine(wanted, stage);
      expect(scale).toBeGreaterThanOrEqual(fitScale(stage));
      expect(scale).toBeLessThanOrEqual(1);
      for (const [side, offset] of Object.entries({ width: x, height: y })) {
        const nearEdge = (stage.sheet[side] * scale) / 2 - Math.abs(offset);
        expect(offset === 0 || nearEdge > stage.frame[side] / 2 - 1e-6).toBe(true);
      }
    }),
  );
});

test('zooming in keeps the station under the fingers, also at the limit', () => {
  const stage = { sheet: { width: 2000, height: 1800 }, frame: { width: 360, height: 600 } };
  const from = { scale: 0.5, x: 120, y: -80 };
  fc.assert(
    fc.property(between(1, 5), between(0, 360), between(0, 600), (factor, x, y) => {
      const to = zoomAbout(from, factor, { x, y }, stage);
      expect(to.scale).toBeCloseTo(Math.min(1, factor / 2));
      expect((x - 180 - to.x) / to.scale).toBeCloseTo((x - 180 - from.x) / from.scale);
      expect((y - 300 - to.y) / to.scale).toBeCloseTo((y - 300 - from.y) / from.scale);
    }),
  );
});
