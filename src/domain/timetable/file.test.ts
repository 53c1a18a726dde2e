import fc from 'fast-check';
import { smallTimetableBytes } from '@/test/timetable/smallFeed';
import { isWholeTimetable, openTimetable } from './file';
import { timetableSchedule } from './schedule';

const bytes = smallTimetableBytes();
const anyPlace = fc.nat(bytes.length - 1);

test('names its edition, by an id that the same feed always gets', () => {
  const { edition } = openTimetable(bytes);
  expect(edition).toMatchObject({ publishedOn: '2026-08-30', month: '2026-08' });
  expect(openTimetable(smallTimetableBytes()).edition.id).toBe(edition.id);
  const other = smallTimetableBytes([{ number: '12001', halts: 'SBC 06:00, MAS 12:00' }]);
  expect(openTimetable(other).edition.id).not.toBe(edition.id);
});

test('opens at any offset in a larger buffer', () => {
  const shifted = Buffer.concat([Buffer.of(7), bytes]).subarray(1);
  expect(isWholeTimetable(shifted)).toBe(true);
  expect(timetableSchedule(openTimetable(shifted), '12698', '2027-01-11').stops).toHaveLength(4);
});

test('with any one bit flipped, it is not whole', () => {
  fc.assert(
    fc.property(anyPlace, fc.nat(7), (place, bit) => {
      const damaged = bytes.slice();
      damaged[place] ^= 1 << bit;
      expect(isWholeTimetable(damaged)).toBe(false);
    }),
    { numRuns: 1000 },
  );
});

test('cut short, or of another kind, it does not open', () => {
  const cutShort = anyPlace.map((length) => bytes.slice(0, length));
  fc.assert(
    fc.property(fc.oneof(cutShort, fc.uint8Array({ minLength: 100, maxLength: 200 })), (other) => {
      expect(isWholeTimetable(other)).toBe(false);
      expect(() => openTimetable(other)).toThrow('not a whole timetable');
    }),
  );
});
