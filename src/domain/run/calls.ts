/**
 * Stops by their station and which call there it is, such as `HG 2`. That names a stop across
 * replies and timetables, whose sequence numbers and times differ.
 */
export function byCall<Stop extends { stationCode: string }>(stops: readonly Stop[]) {
  const callsAt = new Map<string, number>();
  return new Map(
    stops.map((stop) => {
      const call = (callsAt.get(stop.stationCode) ?? 0) + 1;
      callsAt.set(stop.stationCode, call);
      return [`${stop.stationCode} ${call}`, stop];
    }),
  );
}

/** Finds a call again from its distance, which a diversion moves only a little. */
export function callNearKm<Stop extends { stationCode: string; distanceKm: number }>(
  stops: readonly Stop[],
  code: string,
  km: number,
): Stop | undefined {
  const offKm = ({ distanceKm }: Stop) => Math.abs(distanceKm - km);
  return stops
    .filter(({ stationCode }) => stationCode === code)
    .sort((one, other) => offKm(one) - offKm(other))[0];
}
