import { parseStatus } from '@/src/domain/pnr/status';
import type { Example } from '@/src/domain/records/search';
import { addDays, istDate, istInstant } from '@/src/domain/time';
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

function wireTrain(ticket: SampleTicket, nowMs: number) {
  const train = findTrain(ticket.train);
  const boarding = haltAt(train, ticket.from);
  const today = istDate(nowMs);
  const startDate =
    ticket.boards === 'underWay'
      ? (runUnderWay(train, nowMs)?.startDate ?? today)
      : nextStartDate(train, startDateFor(boarding, addDays(today, ticket.boards)));

  const [source, destination] = [boarding, haltAt(train, ticket.to)].map(({ place }) => ({
    code: place.code,
    name: place.name,
  }));
  return {
    number: train.number,
    name: train.name,
    journeyDate: istDate(momentOf(startDate, boarding.depMin)),
    journeyClass: ticket.classCode,
    source,
    destination,
    boardingPoint: source,
    reservationUpto: destination,
  };
}

/** The `data` of `GET /pnr/:pnr`. */
export function pnrReply({ params: { pnr = '' }, nowMs }: Call): object {
  const ticket = SAMPLE_TICKETS[pnr];
  if (!ticket) throw new Refusal(404, 'PRS:PNR_FLUSHED', 'No such PNR.');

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
    train: wireTrain(ticket, nowMs),
    passengers,
    informationMessage: [],
    trainCancelStatus,
  };
}

export function pnrExamples(): Example[] {
  return Object.entries(SAMPLE_TICKETS).map(([pnr, { label }]) => ({
    kind: 'pnr',
    params: { pnr },
    label,
  }));
}
