import { clamp } from '@/src/domain/clamp';
import { runsOn } from '@/src/domain/runDays';
import { type Call, noSuchData } from './call';
import { demandFor, journeyOf } from './seats';
import { startDateFor } from './timetable';
import { isPremium } from './wire';

/** In rupees. The base fare is `rate` times the km to the power of `TAPER`. */
const TARIFFS: Record<
  string,
  { rate: number; reservation: number; superfast: number; tatkal: [number, number] }
> = {
  '2S': { rate: 1.1, reservation: 15, superfast: 15, tatkal: [10, 15] },
  SL: { rate: 1.9, reservation: 20, superfast: 30, tatkal: [100, 200] },
  '3E': { rate: 4.2, reservation: 40, superfast: 45, tatkal: [300, 400] },
  '3A': { rate: 4.6, reservation: 40, superfast: 45, tatkal: [300, 400] },
  '2A': { rate: 6.5, reservation: 50, superfast: 45, tatkal: [400, 500] },
  '1A': { rate: 11, reservation: 60, superfast: 75, tatkal: [0, 0] },
  CC: { rate: 4, reservation: 40, superfast: 45, tatkal: [125, 225] },
  EC: { rate: 9, reservation: 60, superfast: 75, tatkal: [400, 500] },
};
const TAPER = 0.8;
const PREMIUM_MARKUP = 1.15;
const TATKAL_SHARE = 0.3;
const AC_TAX = 0.05;

const sum = (charges: Record<string, number>) => Object.values(charges).reduce((a, b) => a + b);

export function fareReply(call: Call) {
  const journey = journeyOf(call);
  const { train, from, to, classCode } = journey;
  const startDate = startDateFor(from, journey.journeyDate);
  const tariff = TARIFFS[classCode];
  if (!tariff || !runsOn(train.runDays, startDate)) throw noSuchData();

  const distance = to.km - from.km;
  const baseFare = Math.round(
    tariff.rate * distance ** TAPER * (isPremium(train) ? PREMIUM_MARKUP : 1),
  );
  const [leastTatkal, mostTatkal] = journey.isTatkal ? tariff.tatkal : [0, 0];
  // A flexi fare rises by tenths of the base as the train fills. The top classes have none.
  const isFlexi = /Rajdhani|Shatabdi|Duronto/.test(train.type) && !['1A', 'EC'].includes(classCode);
  const demand = journey.isTatkal ? 1 : demandFor(journey, startDate);
  const flexiTenths = isFlexi ? Math.max(1, Math.ceil(4 * demand)) : 0;
  const taxed = {
    baseFare,
    reservationCharge: tariff.reservation,
    superfastCharge: train.type === 'Mail/Express' ? 0 : tariff.superfast,
    tatkalFare: clamp(Math.round(TATKAL_SHARE * baseFare), leastTatkal, mostTatkal),
    dynamicFare: Math.round((baseFare * flexiTenths) / 10),
  };
  const charges = {
    ...taxed,
    goodsServiceTax: journey.isAc ? Math.round(AC_TAX * sum(taxed)) : 0,
    cateringCharge: isPremium(train) ? 25 * Math.ceil((to.arrMin - from.depMin) / 60) : 0,
    otherCharge: 0,
    fuelAmount: 0,
    totalConcession: 0,
    wpServiceTax: 0,
  };
  return {
    trainNumber: train.number,
    trainName: train.name,
    distance,
    breakdown: { ...charges, totalFare: 5 * Math.ceil(sum(charges) / 5) },
  };
}
