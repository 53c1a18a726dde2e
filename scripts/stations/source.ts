import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import { isNewName } from '@/src/domain/stations/directory';
import { parseAliases, parseStationTable, type TableStation } from './table';

export const STARTER = 'starter';
export const PUBLIC_TABLE_URL =
  'https://raw.githubusercontent.com/nimb-ou/railgaddi/03b6fee944fcda5bca69ed813b086865dfe1c84b/db/stations.csv';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const DOWNLOAD_MAX_BYTES = 20_000_000;

const isUrl = (source: string) => /^https?:\/\//i.test(source);

function addAliases(stations: Map<string, TableStation>, text: string) {
  for (const { code, alias } of parseAliases(text)) stations.get(code)?.otherNames.push(alias);
}

/** Where the two tables' English names are unalike, the second has an old name or another place. */
function addHindiNames(stations: Map<string, TableStation>, text: string) {
  for (const { code, name, nameHi } of parseStationTable(text)) {
    const station = stations.get(code);
    if (station && nameHi && !isNewName({ id: '', names: [station.name] }, name))
      station.nameHi ??= nameHi;
  }
}

/** What a folder may hold beside its station table. */
const ADDITIONS: Record<string, typeof addAliases> = {
  'station-aliases.csv': addAliases,
  'railgaddi-stations.csv': addHindiNames,
};

/** The station table, then its additions. A URL and the starter list have no files. */
export function sourceFiles(source: string): string[] {
  if (source === STARTER || isUrl(source)) return [];
  if (!statSync(source).isDirectory()) return [source];
  const additions = Object.keys(ADDITIONS).map((name) => path.join(source, name));
  return [path.join(source, 'stations.csv'), ...additions.filter(existsSync)];
}

async function download(url: string) {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  try {
    const reply = await axios.get<string>(url, {
      responseType: 'text',
      maxContentLength: DOWNLOAD_MAX_BYTES,
      signal,
    });
    return reply.data;
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  }
}

export async function readSource(source: string): Promise<TableStation[]> {
  if (source === STARTER) return [];
  const [table, ...additions] = sourceFiles(source);
  const stations = parseStationTable(await (table ? readFile(table, 'utf8') : download(source)));
  if (!stations.some(({ position }) => position)) {
    throw new Error('it lists no station with a code, a name and a position in India');
  }
  const byCode = new Map(stations.map((station) => [station.code, station]));
  for (const file of additions)
    ADDITIONS[path.basename(file)]?.(byCode, await readFile(file, 'utf8'));
  return stations;
}
