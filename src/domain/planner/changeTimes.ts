/** The least time between two trains of each kind. Between one of each it is the mean. */
export interface ChangeTimes {
  longDistanceMin: number;
  localMin: number;
}

export const DEFAULT_CHANGE_MIN = 120;

/** Enough to cross a footbridge and buy a ticket. */
const LEAST_LOCAL_MIN = 15;

/** A local is seldom hours late, and missing one costs less. */
export const changeTimesFor = (changeMin: number): ChangeTimes => ({
  longDistanceMin: changeMin,
  localMin: Math.min(changeMin, Math.max(LEAST_LOCAL_MIN, Math.round(changeMin / 4))),
});
