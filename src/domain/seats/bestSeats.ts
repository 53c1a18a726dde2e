import type { Availability, Fare, SeatGrid } from '../records/seats';

/** A flexi fare rises to at most one and a half times its lowest. */
const FLEXI_RISE_MAX = 1.5;
const UNKNOWN_FARE_LAST = Number.MAX_SAFE_INTEGER;

const fareOf = ({ fareInr }: Availability) => fareInr ?? UNKNOWN_FARE_LAST;
const byDate = (a: Availability, b: Availability) => a.date.localeCompare(b.date);
const byFare = (a: Availability, b: Availability) => fareOf(a) - fareOf(b);

/** The least that a class can cost on any date, given its quote for one. */
function lowestFareInr({ totalInr, parts }: Fare) {
  if (parts.length === 0) return totalInr / FLEXI_RISE_MAX;
  const amountOf = (kind: string) => parts.find((part) => part.kind === kind)?.amountInr ?? 0;
  return amountOf('dynamic') > 0 ? totalInr - amountOf('dynamic') - amountOf('tax') : totalInr;
}

/**
 * Among the seats that can be had now. None is called cheapest while another has no fare, or only
 * an estimate that could turn out lower. `unsettled` are those estimates, the likeliest first.
 */
export function bestSeats({ cells, fares }: SeatGrid) {
  const open = cells.filter(({ status, opensAt }) => status === 'AVAILABLE' && opensAt === null);
  const byPrice = [...open].sort((a, b) => byFare(a, b) || byDate(a, b));
  const lowestKnown = byPrice.find(({ isFareApproximate }) => !isFareApproximate);

  function mayBeLower({ classCode, isFareApproximate }: Availability) {
    const quote = fares.find((fare) => fare.classCode === classCode);
    if (!isFareApproximate) return false;
    return !quote || !lowestKnown || lowestFareInr(quote) < fareOf(lowestKnown);
  }
  const isPriced = open.every(({ fareInr }) => fareInr !== null);
  const unsettled = isPriced ? byPrice.filter(mayBeLower) : [];

  return {
    earliest: open.sort((a, b) => byDate(a, b) || byFare(a, b))[0],
    cheapest: isPriced && unsettled.length === 0 ? lowestKnown : undefined,
    unsettled,
  };
}
