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
import { optionalStationCode, optionalText, orNull, stationCodeField } from './routeFields';

/** The reservation system writes an absent number as 0 or "". */
const optionalCount = orNull(z.coerce.number().int().positive());

const stationSchema = z.object({ code: stationCodeField, name: optionalText });
const optionalStation = z.object({ code: optionalStationCode, name: optionalText }).nullish();

const statusSchema = z.object({
  status: optionalText,
  formatted: optionalText,
  quota: optionalText,
  coachId: optionalText,
  berthNo: optionalCount,
  berthCode: optionalText,
});

/** One passenger's missing status must not hide the others. */
const optionalStatus = z.preprocess((status) => status ?? {}, statusSchema);

const passengerSchema = z.object({
  serialNumber: optionalCount,
  booking: optionalStatus,
  current: optionalStatus,
  isCancelled: z.boolean().nullish(),
  berthCode: optionalText,
  coachPosition: optionalCount,
});

const pnrSchema = z.object({
  charting: z.object({ isPrepared: z.boolean() }),
  train: z.object({
    number: z.string(),
    name: optionalText,
    journeyDate: dateSchema,
    journeyClass: optionalText,
    source: stationSchema,
    destination: stationSchema,
    boardingPoint: optionalStation,
    reservationUpto: optionalStation,
  }),
  passengers: z.array(passengerSchema).min(1),
  informationMessage: z.array(optionalText).nullish(),
  trainCancelStatus: optionalText,
});

/** The fields come first and the formatted text second, since either can lack the number. */
function readStatus(wire: z.infer<typeof statusSchema>): Status & { text: string } {
  const number = wire.berthNo;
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
    wire.isCancelled && !isCancelled(stated.kind) ? { ...parseStatus('CAN'), text: 'CAN' } : stated;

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
    index: wire.serialNumber ?? at + 1,
    bookingStatus: booking.text,
    currentStatus: current.text,
    coach,
    berth,
    wlNumber: current.wlNumber,
    berthType: berthType ?? null,
    quota: wire.booking.quota ?? wire.current.quota,
    coachPlace: coach ? wire.coachPosition : null,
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
    trainName: train.name,
    journeyDate: train.journeyDate,
    boardingCode: boardingPoint?.code || source.code,
    boardingName: (boardingPoint?.code ? boardingPoint : source).name,
    destCode: reservationUpto?.code || destination.code,
    destName: (reservationUpto?.code ? reservationUpto : destination).name,
    classCode: train.journeyClass,
    chartPrepared: charting.isPrepared,
    trainCancelled: saysCancelled(trainCancelStatus ?? ''),
    notices: [...new Set(remarks.filter((remark) => remark !== null))],
    passengers: passengers.map(toPassenger),
  };
}
