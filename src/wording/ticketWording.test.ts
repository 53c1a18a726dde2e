import { aTicket } from '@/test/builders/pnr';
import { translator } from './translator';
import { ticketSummary } from './ticketWording';

test.each([
  [['CNF/B2/17', 'CNF/B2/20', 'CAN'], {}, 'Coach B2 · Berth 17, 20'],
  [['CNF/C1/4', 'CNF/C3/9'], { classCode: 'CC' }, 'Coach C1 · Seat 4 · Coach C3 · Seat 9'],
  [['CNF/B2/17', 'WL 3'], {}, 'WL 3'],
  [['CNF/B2/17', 'WL 3'], { chartPrepared: true }, 'Coach B2 · Berth 17 · WL 3'],
  [['RAC/S4/7', 'RAC/S4/7'], {}, 'Coach S4 · Berth 7 · RAC'],
  [['CNF'], {}, 'Confirmed'],
  [['XYZ/7'], {}, 'XYZ/7'],
])('%j with %j reads "%s"', (passengers, more, summary) => {
  expect(ticketSummary(translator('en'), aTicket(passengers, more))).toBe(summary);
});
