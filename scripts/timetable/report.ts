/** What the importer did about each kind of fault, by what it counts. */
const FINDINGS = {
  undated: 'feed has no feed_start_date, and was dated by its stop_times.txt',
  unusedDates: 'services in calendar_dates.txt belong to no train',
  unnamed: 'trains have no name in Latin letters, and were named by their ends',
  daysFromServiceId: 'trains have no calendar row: days and dates were read from the service_id',
  bothSeasons: 'Konkan trains got monsoon and ordinary times, from two editions',
  oneSeason: "Konkan trains have one season's times only, marked as older in the other",
  outlivesDates: 'regular trains end within 4 months of publication: kept, then marked as older',
  renumbered: 'trains go on under a new number, and end with their dates',
  kmEstimated: 'trains lack some km, or count them backwards: estimated from the positions',
  tooFast: 'trains have a hop faster than 180 km/h: kept as published',
  notForPassengers: 'parcel and charter trains were left out',
  neverRuns: 'trains run on no day, and were left out',
  tooFewHalts: 'trains have fewer than two halts, and were left out',
  haltsLeftOut: 'trains lost a halt that has no time, or where nobody may get on or off',
  withdrawn: 'trains are in an older edition only, and were left out',
  movedPosition: "main stations were moved to where Seeti's own list has them",
  noPosition: 'stations have no position in India',
  doubtfulPosition: 'stations lie further from their neighbours than the track: marked doubtful',
};
export type Finding = keyof typeof FINDINGS;

/** The numbers of the trains, or codes of the stations, that each finding is about. */
export type Report = Partial<Record<Finding, Set<string>>>;

export const addFinding = (report: Report, finding: Finding, id: string) =>
  void (report[finding] ??= new Set()).add(id);

export const reportLines = (report: Report, maxExamples = Infinity) =>
  Object.entries(FINDINGS).flatMap(([finding, text]) => {
    const ids = [...(report[finding as Finding] ?? [])].sort();
    const more = ids.length > maxExamples ? ', …' : '';
    return ids.length > 0
      ? `${String(ids.length).padStart(6)} ${text} (${ids.slice(0, maxExamples).join(', ')}${more})`
      : [];
  });
