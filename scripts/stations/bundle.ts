import type { BundledStations } from '@/src/domain/stations/catalogue';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { isHindi } from '@/src/domain/stations/hindi';
import { packRows, type Row } from '@/src/domain/stations/packedRows';
import type { TableStation } from './table';

/** One character outside ASCII would double the size of the whole list in Hermes. */
const asciiName = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[‘’]/g, "'")
    .replace(/[^\s -~]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ Rail?way Station$/i, '')
    .replace(/\bJunct?ion\b/i, 'Jn')
    .replace(/\bCant(onment)?\b/i, 'Cantt')
    .trim();

function englishRow({ code, name, otherNames, position, isPositionDoubtful }: TableStation): Row {
  const others = otherNames.filter((other) => !isHindi(other)).map(asciiName);
  return {
    id: code,
    names: [...new Set([asciiName(name) || code, ...others])],
    position,
    isPositionDoubtful,
  };
}

const hindiRows = ({ code, nameHi, otherNames }: TableStation): Row[] =>
  nameHi && isHindi(nameHi) ? [{ id: code, names: [nameHi, ...otherNames.filter(isHindi)] }] : [];

/** One station from two rows. `kept` names it; `other` stays searchable and fills its gaps. */
const merged = (kept: TableStation, other: TableStation): TableStation => ({
  ...kept,
  position: kept.position ?? other.position,
  isPositionDoubtful: kept.isPositionDoubtful || other.isPositionDoubtful,
  nameHi: kept.nameHi ?? other.nameHi,
  otherNames: [...kept.otherNames, other.name, ...other.otherNames],
  trainCalls: Math.max(kept.trainCalls, other.trainCalls),
});

/** In a table without train counts, junctions and stations with a Hindi name tend to be larger. */
const size = ({ trainCalls, name, nameHi }: TableStation) =>
  trainCalls * 4 + (/ (Jn|Junction)$/i.test(name) ? 2 : 0) + (nameHi ? 1 : 0);

/** The starter list's stations in its order and under its names, then the table's, busiest first. */
export function bundleStations(starter: TableStation[], table: TableStation[]): BundledStations {
  const isCurrent = ({ code }: TableStation) => code === currentStationCode(code);
  const byCode = new Map<string, TableStation>();
  for (const row of [
    ...starter,
    ...table.filter(isCurrent),
    ...table.filter((row) => !isCurrent(row)),
  ]) {
    const code = currentStationCode(row.code);
    const kept = byCode.get(code);
    byCode.set(code, kept ? merged(kept, row) : { ...row, code });
  }
  const stations = [...byCode.values()];
  const main = stations.slice(0, starter.length);
  const others = stations
    .slice(starter.length)
    .sort((a, b) => size(b) - size(a) || (a.code < b.code ? -1 : 1));
  return {
    main: packRows(main.map(englishRow)),
    others: packRows(others.map(englishRow)),
    hindi: packRows([...main, ...others].flatMap(hindiRows)),
  };
}
