import fc from 'fast-check';
import { istInstant, istMoment, MINUTE_MS } from '../time';
import { boardAt, standingDelayMin } from './dueTrains';

const FETCHED_MS = istMoment('2025-10-08', '23:10');
const at = (minutes) => istInstant(FETCHED_MS + minutes * MINUTE_MS);

function boardWith(dueInMin, fields, ageMin = 0) {
  const entry = { expTime: at(dueInMin), expDep: at(dueInMin + 2), delayMin: 0, state: 'due' };
  const board = { fetchedAt: at(0), entries: [{ ...entry, ...fields }] };
  return boardAt(board, FETCHED_MS + ageMin * MINUTE_MS);
}

const isListed = (...train) => boardWith(...train).entries.length === 1;

test.each([
  ['a tracked train that is overdue', -45, {}, true],
  ['a train held at the platform', -45, { state: 'atPlatform' }, true],
  ['a train that has just ended its run here', -5, { state: 'atPlatform', expDep: null }, true],
  ['a train that ended its run here long ago', -45, { state: 'atPlatform', expDep: null }, false],
  ['an untracked train just past its time', -5, { delayMin: null }, true],
  ['an untracked train long past its time', -45, { delayMin: null }, false],
  ['a train in the window’s last minute', 120.9, {}, true],
  ['a train a minute beyond it', 121, {}, false],
])('a fresh board and %s', (_, dueInMin, fields, expected) => {
  expect(isListed(dueInMin, fields)).toBe(expected);
});

test.each([
  ['an untracked train 45 minutes past its time', -45, {}, 0, true],
  ['one that passes its time between two refreshes', -11, {}, 1, true],
  ['one that still counts as due', -11, {}, 0, false],
  ['one over two hours past its time', -121, {}, 0, false],
  ['a cancelled one', -45, { state: 'cancelled' }, 0, false],
  ['one on a board too old to know that it has left', -45, {}, 10, false],
])('whether %s may only be late', (_, dueInMin, fields, ageMin, expected) => {
  const { unreported } = boardWith(dueInMin, { delayMin: null, ...fields }, ageMin);
  expect(unreported).toHaveLength(Number(expected));
});

test('a saved board keeps a train through a long halt', () => {
  expect(isListed(5, { expDep: at(35) }, 30)).toBe(true);
});

test('a saved board never lists a train that has long gone', () => {
  const fields = fc.record({
    state: fc.constantFrom('due', 'atPlatform', 'cancelled'),
    delayMin: fc.option(fc.integer({ min: -10, max: 600 })),
  });
  const minutes = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(minutes(-120, 240), fields, minutes(12, 5000), (dueInMin, entry, goneMin) => {
      expect(isListed(dueInMin, entry, Math.max(0, dueInMin) + goneMin)).toBe(false);
    }),
  );
});

test('a train beyond the window joins the board as its time nears, even on a saved copy', () => {
  const { later } = boardWith(150);
  const saved = { fetchedAt: at(0), entries: [], later };
  expect(boardAt(saved, FETCHED_MS + 40 * MINUTE_MS).entries).toHaveLength(1);
});

test('a train is no longer on time once it is well past its forecast', () => {
  const dueAgo = (minutes) => ({ expTime: at(-minutes), expDep: at(-minutes), delayMin: 0 });
  expect(standingDelayMin(dueAgo(5), FETCHED_MS)).toBe(0);
  expect(standingDelayMin(dueAgo(30), FETCHED_MS)).toBeNull();
});
