import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import type { Position } from '@/src/domain/geo';
import { stationCodeInput } from '@/src/domain/inputs';
import { networkPosition } from '@/src/domain/stations/packedRows';
import { plainText } from '@/src/domain/typedText';

export interface TableStation {
  code: string;
  name: string;
  nameHi: string | null;
  /** Former and popular names, in either script. */
  otherNames: string[];
  position: Position | null;
  isPositionDoubtful: boolean;
  trainCalls: number;
}

const COLUMN_SYNONYMS: Record<string, string> = {
  station_code: 'code',
  station_name: 'name',
  hi: 'name_hi',
  latitude: 'lat',
  lon: 'lng',
  longitude: 'lng',
};
const DOUBTFUL_CHECKS = ['disputed', 'unchecked', 'suspect'];

function columnName(heading: string) {
  const name = heading.toLowerCase().replace(/[\s-]+/g, '_');
  return COLUMN_SYNONYMS[name] ?? name;
}

/** The rows under the first line that names every required column. */
function readCsv(text: string, required: string[]): Record<string, string | undefined>[] {
  const lines = parse(text, {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
  }).map((cells) => cells.map(plainText));
  const headerAt = lines.findIndex((cells) =>
    required.every((name) => cells.map(columnName).includes(name)),
  );
  const columns = lines[headerAt]?.map(columnName);
  if (!columns) throw new Error(`no line names the columns ${required.join(', ')}`);
  return lines
    .slice(headerAt + 1)
    .map((cells) => Object.fromEntries(columns.map((name, at) => [name, cells[at]])));
}

/** Rows whose code is no station code (yards, cabins) are left out. */
export function parseStationTable(text: string): TableStation[] {
  return readCsv(text, ['code', 'name', 'lat', 'lng']).flatMap((row) => {
    const code = stationCodeInput.safeParse(row.code).data;
    if (!code) return [];
    return {
      code,
      name: row.name || code,
      nameHi: row.name_hi || null,
      otherNames: row.other_names?.split('/').filter(Boolean) ?? [],
      position: networkPosition({ lat: Number(row.lat), lng: Number(row.lng) }),
      isPositionDoubtful: DOUBTFUL_CHECKS.includes(row.coord_check ?? ''),
      trainCalls: Number(row.train_calls ?? 0),
    };
  });
}

/** Other names by station code. Former codes are not names: `formerCodes.ts` has those. */
export const parseAliases = (text: string) =>
  readCsv(text, ['alias', 'kind', 'code']).flatMap(({ alias, kind, code }) =>
    alias && code && kind !== 'old_code' ? { code, alias } : [],
  );

export const STARTER_FILE = path.join(__dirname, '../../assets/stations/starter.csv');

/** The main stations, in order of importance. Each has a position and a Hindi name. */
export const readStarterStations = () => parseStationTable(readFileSync(STARTER_FILE, 'utf8'));
