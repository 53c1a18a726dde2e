import { usualChartMs } from '@/src/domain/pnr/chart';
import { parseStatus } from '@/src/domain/pnr/status';
import type { Example } from '@/src/domain/records/search';
import { addDays, DAY_MS, daysBetween, HOUR_MS, istDate, istInstant } from '@/src/domain/time';
import { type Call, Refusal } from './call';
import { SAMPLE_TICKETS, type SampleTicket } from './pnrTickets';
import { runUnderWay } from './runs';
import { findTrain, haltAt, momentOf, nextStartDate, startDateFor } from './timetable';

function wirePassenger([atBooking, now]: [string, string], quota: string) {
  const wireStatus = (formatted: string) => {
    const { kind, coach, berth, wlNumber } = parseStatus(formatted);
    const status = kind === 'waitlisted' ? 'WL' : formatted.split('/')[0];
    return { status, formatted, quota, coachId: coach ?? '', berthNo: wlNumber ?? Number(berth) };
  };
  const { kind, berthType } = parseStatus(now);
  return {
    berthCode: berthType,
    booking: {
      ...wireStatus(`${atBooking}/${quota}`),
      berthCode: parseStatus(atBooking).berthType,
    },
    current: wireStatus(now.replace(`/${berthType}`, '')),
    isConfirmed: kind === 'confirmed',
    isRAC: kind === 'rac',
    isWaitlisted: kind === 'waitlisted',
    isCancelled: kind === 'cancelled',
  };
}

function book(ticket: SampleTicket, nowMs: number) {
  const train = findTrain(ticket.train);
  const [boarding, alighting] = [haltAt(train, ticket.from), haltAt(train, ticket.to)];
  const today = istDate(nowMs);
  const startDate =
    ticket.boards === 'underWay'
      ? (runUnderWay(train, nowMs)?.startDate ?? today)
      : nextStartDate(train, startDateFor(boarding, addDays(today, ticket.boards)));
  return {
    train,
    halts: [boarding, alighting],
    bookedAtMs: nowMs,
    departsAtMs: momentOf(startDate, boarding.depMin),
    arrivesAtMs: momentOf(startDate, alighting.arrMin),
  };
}
type Booking = ReturnType<typeof book>;

const QUEUE_LEFT_AFTER_A_DAY = 0.8;

/** Its queue moves each day after the first check, and its chart is made at the usual time. */
function asOf(
  ticket: SampleTicket,
  { bookedAtMs, departsAtMs }: Booking,
  nowMs: number,
): SampleTicket {
  if (ticket.isCharted) return ticket;
  const isCharted = nowMs >= Math.max(usualChartMs(departsAtMs), bookedAtMs + HOUR_MS);
  const share = QUEUE_LEFT_AFTER_A_DAY ** daysBetween(istDate(bookedAtMs), istDate(nowMs));
  const moved = (status: string) =>
    parseStatus(status).wlNumber === null
      ? status
      : status.replace(/\d+$/, (place) => String(Math.ceil(Number(place) * share)));
  return {
    ...ticket,
    isCharted,
    passengers: ticket.passengers.map(([booked, first], at) => [
      booked,
      (isCharted && ticket.atChart?.[at]) || moved(first),
    ]),
  };
}

function wireTrain(ticket: SampleTicket, { train, halts, departsAtMs }: Booking) {
  const [source, destination] = halts.map(({ place }) => ({
    code: place.code,
    name: place.name,
  }));
  return {
    number: train.number,
    name: train.name,
    journeyDate: istDate(departsAtMs),
    journeyClass: ticket.classCode,
    source,
    destination,
    boardingPoint: source,
    reservationUpto: destination,
  };
}

function wireTicket(pnr: string, ticket: SampleTicket, booking: Booking, nowMs: number) {
  const { isCharted = false, quota = 'GN', trainCancelStatus } = ticket;
  const passengers = ticket.passengers.map((statuses, at) => ({
    serialNumber: at + 1,
    ...wirePassenger(statuses, quota),
  }));
  return {
    pnrNumber: pnr,
    generatedAt: istInstant(nowMs),
    charting: {
      isPrepared: isCharted,
      status: isCharted ? 'Chart Prepared' : 'Chart Not Prepared',
    },
    isWaitlisted: passengers.some((passenger) => passenger.isWaitlisted),
    train: wireTrain(ticket, booking),
    passengers,
    informationMessage: [],
    trainCancelStatus,
  };
}

/**
 * Gives the `data` of `GET /pnr/:pnr`. A ticket keeps the date of its first check until a day after
 * its journey, so that it can be watched from waitlist to arrival.
 */
export function createPnrReplies() {
  const bookings = new Map<string, Booking>();
  return ({ params: { pnr = '' }, nowMs }: Call): object => {
    const ticket = SAMPLE_TICKETS[pnr];
    if (!ticket) throw new Refusal(404, 'PRS:PNR_FLUSHED', 'No such PNR.');
    const kept = ticket.isTimeless ? undefined : bookings.get(pnr);
    const isCurrent = kept && kept.bookedAtMs <= nowMs && nowMs < kept.arrivesAtMs + DAY_MS;
    const booking = isCurrent ? kept : book(ticket, nowMs);
    bookings.set(pnr, booking);
    return wireTicket(pnr, asOf(ticket, booking, nowMs), booking, nowMs);
  };
}

export function pnrExamples(): Example[] {
  return Object.entries(SAMPLE_TICKETS).map(([pnr, { label }]) => ({
    kind: 'pnr',
    params: { pnr },
    label,
  }));
}
