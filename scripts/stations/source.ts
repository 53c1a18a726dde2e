import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import { parseAliases, parseStationTable, type TableStation } from './table';

export const STARTER = 'starter';
export const PUBLIC_TABLE_URL =
  'https://raw.githubusercontent.com/nimb-ou/railgaddi/03b6fee944fcda5bca69ed813b086865dfe1c84b/db/stations.csv';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const DOWNLOAD_MAX_BYTES = 20_000_000;

const isUrl = (source: string) => /^https?:\/\//i.test(source);

/** The station table, then its aliases if it has any. A URL and the starter list have no files. */
export function sourceFiles(source: string): string[] {
  if (source === STARTER || isUrl(source)) return [];
  if (!statSync(source).isDirectory()) return [source];
  const aliases = path.join(source, 'station-aliases.csv');
  return [path.join(source, 'stations.csv'), ...(existsSync(aliases) ? [aliases] : [])];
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
  const [table = '', aliases] = isUrl(source)
    ? [await download(source)]
    : await Promise.all(sourceFiles(source).map((file) => readFile(file, 'utf8')));
  const stations = parseStationTable(table);
  if (!stations.some(({ position }) => position)) {
    throw new Error('it lists no station with a code, a name and a position in India');
  }
  for (const { code, alias } of aliases ? parseAliases(aliases) : []) {
    stations.find((station) => station.code === code)?.otherNames.push(alias);
  }
  return stations;
}
