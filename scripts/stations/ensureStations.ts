import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { unpackRows } from '@/src/domain/stations/packedRows';
import { bundleStations } from './bundle';
import { PUBLIC_TABLE_URL, readSource, sourceFiles, STARTER } from './source';
import { readStarterStations, STARTER_FILE, type TableStation } from './table';

const ROOT = path.join(__dirname, '../..');
const CREDIT =
  'Station data © OpenStreetMap contributors (openstreetmap.org/copyright) and railgaddi, under the ODbL 1.0, with DataMeet, Wikidata and the Ministry of Railways (data.gov.in, GODL-India).';

const defaults = () => ({
  source: process.env.STATIONS_SOURCE?.trim() || undefined,
  publicTableUrl: PUBLIC_TABLE_URL,
  folder: path.join(ROOT, 'assets/stations/generated'),
});
type Options = Partial<ReturnType<typeof defaults>>;

interface Built {
  source: 'full' | 'starter';
}

const builtFrom = (source: string): Built => ({ source: source === STARTER ? 'starter' : 'full' });
const listFile = (folder: string) => path.join(folder, 'stations.json');
const stampFile = (folder: string) => path.join(folder, 'stamp');

/** Changes with the source, the starter list, the code that packs them, and the output itself. */
function stamp(source: string, folder: string) {
  const files = [
    ...sourceFiles(source),
    STARTER_FILE,
    ...readdirSync(__dirname).map((file) => path.join(__dirname, file)),
    path.join(ROOT, 'src/domain/stations/formerCodes.ts'),
    path.join(ROOT, 'src/domain/stations/packedRows.ts'),
    listFile(folder),
  ];
  return files
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256').update(source))
    .digest('hex');
}

function isCurrent(source: string, folder: string) {
  try {
    return readFileSync(stampFile(folder), 'utf8') === stamp(source, folder);
  } catch {
    // A file is missing. If it is the source's, building says so.
    return false;
  }
}

function write(source: string, table: TableStation[], folder: string): Built {
  const lists = bundleStations(readStarterStations(), table);
  mkdirSync(folder, { recursive: true });
  writeFileSync(listFile(folder), JSON.stringify({ credit: CREDIT, ...lists }));
  writeFileSync(stampFile(folder), stamp(source, folder));
  const count = unpackRows(lists.main + lists.others).length;
  console.error(
    `Station list: ${count} stations from ${source === STARTER ? 'the starter list' : source}.`,
  );
  return builtFrom(source);
}

export async function buildStations(options?: Options): Promise<Built> {
  const { source, publicTableUrl, folder } = { ...defaults(), ...options };
  const table = await readSource(source ?? publicTableUrl).catch(({ message }: Error) => {
    if (source) throw new Error(`Can't read STATIONS_SOURCE (${source}): ${message}`);
    console.error(
      `Can't read the public station table (${message}), so only the main stations are bundled. Run \`npm run stations\` when online, or set STATIONS_SOURCE.`,
    );
    return null;
  });
  return table ? write(source ?? publicTableUrl, table, folder) : write(STARTER, [], folder);
}

/** Builds the bundled station list, unless it is current for `STATIONS_SOURCE`. */
export async function ensureStations(options?: Options): Promise<Built> {
  const { source, publicTableUrl, folder } = { ...defaults(), ...options };
  const wanted = source ?? publicTableUrl;
  return isCurrent(wanted, folder) ? builtFrom(wanted) : buildStations(options);
}
