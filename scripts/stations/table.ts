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
const DELIMITER = /[,;\t]/;
const DOUBTFUL_CHECKS = ['disputed', 'unchecked', 'suspect'];

function columnName(heading: string) {
  const name = plainText(heading.replaceAll('"', ''))
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return COLUMN_SYNONYMS[name] ?? name;
}

/** The rows under the first line that names every required column. That line gives the delimiter. */
function readCsv(text: string, required: string[]) {
  const lines = text.split(/\r\n?|\n/);
  const columnsOf = (line: string) => line.split(DELIMITER).map(columnName);
  const header = lines.find((line) => required.every((name) => columnsOf(line).includes(name)));
  if (!header)
    throw new Error(`it needs a UTF-8 header line with the columns ${required.join(', ')}`);
  return parse<Record<string, string | undefined>>(
    lines.slice(lines.indexOf(header) + 1).join('\n'),
    {
      columns: columnsOf(header),
      delimiter: DELIMITER.exec(header)?.[0],
      cast: plainText,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
    },
  );
}

/** A cell without digits (empty, `n/a`) is an unknown position. */
function degrees(code: string, cell = '') {
  if (!/\d/.test(cell)) return null;
  const value = Number(cell.normalize('NFKC').replace(',', '.'));
  if (Number.isNaN(value))
    throw new Error(`${code} is at "${cell}". Write decimal degrees, as in 28.64`);
  return value;
}

/** Null for a cell that holds anything else, such as another script or a list of names. */
function hindiName(cell = '') {
  const name = cell.replace(/ (रेलवे|स्टेशन)/g, '').replace(/[\u200c\u200d]/g, '');
  return /^[\u0900-\u097f][\u0900-\u097f\d ().,-]*$/.test(name) ? name : null;
}

/** Rows with no name, or whose code is no station code (yards, cabins), are left out. */
export function parseStationTable(text: string): TableStation[] {
  return readCsv(text, ['code', 'name', 'lat', 'lng']).flatMap((row) => {
    const code = stationCodeInput.safeParse(row.code).data;
    if (!code || !row.name) return [];
    return {
      code,
      name: row.name,
      nameHi: hindiName(row.name_hi),
      otherNames: row.other_names?.split('/').filter(Boolean) ?? [],
      position: networkPosition({ lat: degrees(code, row.lat), lng: degrees(code, row.lng) }),
      isPositionDoubtful: DOUBTFUL_CHECKS.includes(row.coord_check ?? ''),
      trainCalls: parseInt(row.train_calls?.replace(/\D(?=\d{3})/g, '') ?? '', 10) || 0,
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
