const UNRESERVED = ['GEN', 'PWD', 'LDS'];

const CLASSES_BY_COACH_LETTERS: Record<string, string[]> = {
  S: ['SL'],
  B: ['3A'],
  A: ['2A'],
  H: ['1A'],
  HA: ['1A', '2A'],
  AB: ['2A', '3A'],
  M: ['3E'],
  C: ['CC'],
  E: ['EC'],
  D: ['2S'],
};

/** `B4`, or `BE1` for an extra coach. */
const classesOfCoach = (coach: string) =>
  CLASSES_BY_COACH_LETTERS[/^([A-Z]+?)E?\d+$/.exec(coach)?.[1] ?? ''] ?? [];

interface ClassFields {
  classes: string[] | null;
  availableClasses: string[] | null;
  isPrsBookable: boolean | null;
}

/** The provider's list can leave out a class that the train has, so its coaches count too. */
export function bookableClasses(train: ClassFields, coaches: string[]): string[] | null {
  const listed = (train.classes ?? train.availableClasses)?.filter(
    (code) => !UNRESERVED.includes(code),
  );
  const isReserved = train.isPrsBookable ?? listed?.length !== 0;
  if (!isReserved) return [];
  const known = [...new Set([...(listed ?? []), ...coaches.flatMap(classesOfCoach)])];
  return known.length > 0 ? known : null;
}
