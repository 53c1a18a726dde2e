import { z } from 'zod';
import {
  canHoldBerth,
  isBerthType,
  isCancelled,
  isQueued,
  parseStatus,
  type Status,
} from '@/src/domain/pnr/status';
import type { Passenger, PnrRecord } from '@/src/domain/records/pnr';
import { dateSchema } from '@/src/domain/records/reply';
import type { RailRadarCall } from './call';

// The reservation system writes an absent value as "" or 0.
const text = z.string().trim().nullish();
const count = z.union([z.int(), z.string()]).nullish();
const positive = (value: z.infer<typeof count>) =>
  (/^\d+$/.test(String(value)) && Number(value)) || null;

const stationSchema = z.object({ code: z.string(), name: text });
const optionalStation = z.object({ code: text, name: text }).nullish();

const statusSchema = z.object({
  status: text,
  formatted: text,
  quota: text,
  coachId: text,
  berthNo: count,
  berthCode: text,
});

const passengerSchema = z.object({
  serialNumber: count,
  booking: statusSchema,
  current: statusSchema,
  isCancelled: z.boolean().nullish(),
  berthCode: text,
  coachPosition: count,
});

const pnrSchema = z.object({
  charting: z.object({ isPrepared: z.boolean() }),
  train: z.object({
    number: z.string(),
    name: text,
    journeyDate: dateSchema,
    journeyClass: text,
    source: stationSchema,
    destination: stationSchema,
    boardingPoint: optionalStation,
    reservationUpto: optionalStation,
  }),
  passengers: z.array(passengerSchema).min(1),
  informationMessage: z.array(text).nullish(),
  trainCancelStatus: text,
});

/** The fields come first and the formatted text second, since either can lack the number. */
function readStatus(wire: z.infer<typeof statusSchema>): Status & { text: string } {
  const number = positive(wire.berthNo);
  const coach = /\d/.test(wire.coachId ?? '') ? wire.coachId : null;
  const written = wire.formatted || wire.status || '';
  const parsed = parseStatus(written);

  // `berthNo` is a berth only beside a coach. Otherwise it is a place in the queue.
  if (coach && canHoldBerth(parsed.kind)) {
    const hasCabin = parsed.berth?.endsWith(` ${number}`);
    const berth = number && !hasCabin ? String(number) : parsed.berth;
    return { ...parsed, text: withNumbers(written, coach, number), coach, berth, wlNumber: null };
  }
  if (isQueued(parsed.kind) && !parsed.coach) {
    return { ...parsed, text: withNumbers(written, number), wlNumber: number ?? parsed.wlNumber };
  }
  return { ...parsed, text: written };
}

/** Completes a bare `WL` or `CNF`: the text is all that the record keeps of the booking. */
const withNumbers = (written: string, ...parts: (string | number | null)[]) =>
  /\d/.test(written) ? written : [written, ...parts].filter(Boolean).join('/');

function toPassenger(wire: z.infer<typeof passengerSchema>, at: number): Passenger {
  const booking = readStatus(wire.booking);
  const stated = readStatus(wire.current);
  const current =
    wire.isCancelled && !isCancelled(stated.kind) ? readStatus({ status: 'CAN' }) : stated;

  // Until the chart, a berth confirmed at booking can come back as a bare `CNF`.
  const keepsBooked =
    current.kind === 'confirmed' && booking.kind === 'confirmed' && !current.coach;
  const { coach, berth } = keepsBooked ? booking : current;
  const bookedType = wire.booking.berthCode || booking.berthType;
  // After a move to another berth, a type equal to the booked one may only be a leftover.
  const looseTypes =
    coach === booking.coach && berth === booking.berth
      ? [wire.berthCode, bookedType]
      : [wire.berthCode].filter((code) => code !== bookedType);
  const berthType = [wire.current.berthCode, current.berthType, ...looseTypes].find(
    (code) => berth && code && isBerthType(code),
  );

  return {
    index: positive(wire.serialNumber) ?? at + 1,
    bookingStatus: booking.text,
    currentStatus: current.text,
    coach,
    berth,
    wlNumber: current.wlNumber,
    berthType: berthType ?? null,
    quota: wire.booking.quota || wire.current.quota || null,
    coachPlace: coach ? positive(wire.coachPosition) : null,
  };
}

/** Its wording is not on record, so only a plain statement counts. The text is passed on too. */
const saysCancelled = (remark: string) =>
  /cancel/i.test(remark) && !/\b(not?|between|from)\b|partial|restor|revok/i.test(remark);

export async function fetchPnr(call: RailRadarCall, pnr: string): Promise<PnrRecord> {
  const { train, charting, passengers, informationMessage, trainCancelStatus } = await call(
    `/pnr/${pnr}`,
    pnrSchema,
  );
  const { boardingPoint, reservationUpto, source, destination } = train;
  const remarks = [trainCancelStatus, ...(informationMessage ?? [])];
  return {
    pnr,
    trainNumber: train.number,
    trainName: train.name || null,
    journeyDate: train.journeyDate,
    boardingCode: boardingPoint?.code || source.code,
    boardingName: (boardingPoint?.code ? boardingPoint : source).name || null,
    destCode: reservationUpto?.code || destination.code,
    destName: (reservationUpto?.code ? reservationUpto : destination).name || null,
    classCode: train.journeyClass || null,
    chartPrepared: charting.isPrepared,
    trainCancelled: saysCancelled(trainCancelStatus ?? ''),
    notices: [...new Set(remarks.flatMap((remark) => remark || []))],
    passengers: passengers.map(toPassenger),
  };
}
