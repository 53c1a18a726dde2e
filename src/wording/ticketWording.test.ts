import { aTicket } from '@/test/builders/pnr';
import { translator } from './translator';
import { ticketSummary } from './ticketWording';

test.each([
  [['CNF/B2/17', 'CNF/B2/20', 'CAN'], {}, 'Coach B2 · Berth 17, 20'],
  [['CNF/C1/4', 'CNF/C3/9'], { classCode: 'CC' }, 'Coach C1 · Seat 4 · Coach C3 · Seat 9'],
  [['CNF/B2/17', 'WL 3'], {}, '1 confirmed, 1 waiting'],
  [['CNF/B2/17', 'RAC 6', 'WL 3', 'WL 9', 'NOSB', 'CAN'], {}, '1 confirmed, 1 RAC, 2 waiting'],
  [['WL 4', 'WL 3', 'NOSB'], {}, 'WL 3, 4'],
  [['WL 3', 'WL 4', 'WL 5'], {}, 'WL 3–5'],
  [['CNF/B2/17', 'XYZ/7'], {}, '1 confirmed, 1 unclear'],
  [['CNF/B2/17', 'WL 3'], { chartPrepared: true }, '1 confirmed, 1 waiting · Coach B2 · Berth 17'],
  [['RAC/S4/7', 'RAC/S4/7'], {}, 'RAC · Coach S4 · Berth 7'],
  [['CNF'], {}, 'Confirmed'],
  [['XYZ/7'], {}, 'XYZ/7'],
])('%j with %j reads "%s"', (passengers, more, summary) => {
  const words = ticketSummary(translator('en'), aTicket(passengers, more));
  expect(words.replaceAll('\u00a0', ' ')).toBe(summary);
});
