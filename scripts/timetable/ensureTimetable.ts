import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isWholeTimetable, openTimetable, type Edition } from '@/src/domain/timetable/file';
import { FORMAT_VERSION } from '@/src/domain/timetable/layout';
import { STARTER_FILE } from '../stations/table';
import { importFeeds } from './importFeeds';
import { replaceFile } from './replaceFile';
import { reportLines } from './report';
import {
  NONE,
  PINNED_EDITIONS,
  readPinned,
  readSource,
  readZip,
  shownSource,
  sourceFiles,
  type PinnedEdition,
} from './source';

export const TIMETABLE_FILE_NAME = 'timetable.bin';
const EXAMPLES_SHOWN = 3;

interface Options {
  /** As `TIMETABLE_SOURCE`, which is the default. Empty means the pinned editions. */
  source?: string;
  folder?: string;
  pinned?: readonly PinnedEdition[];
}

interface Built {
  file: string;
  /** Null when there is no timetable. The file is then empty, so that a bundler still finds it. */
  edition: Edition | null;
}

function settingsFrom({
  source = process.env.TIMETABLE_SOURCE ?? '',
  folder = path.join(__dirname, '../../assets/timetable/generated'),
  pinned = PINNED_EDITIONS,
}: Options = {}) {
  return {
    source: source.trim().toLowerCase() === NONE ? NONE : source.trim(),
    pinned,
    file: path.join(folder, TIMETABLE_FILE_NAME),
    stampFile: path.join(folder, 'stamp'),
    reportFile: path.join(folder, 'report.txt'),
    downloadFolder: path.join(folder, 'downloads'),
  };
}
type Settings = ReturnType<typeof settingsFrom>;

/** Changes with the source, the importer's code, the format and the output itself. */
function stampOf({ source, pinned, file }: Settings) {
  const code = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.(ts|cjs)$/.test(name))
    .sort()
    .map((name) => path.join(__dirname, name));
  const hash = createHash('sha256').update(JSON.stringify([FORMAT_VERSION, source || pinned]));
  for (const zipFile of source ? sourceFiles(source) : []) hash.update(readZip(zipFile).zip);
  for (const other of [...code, STARTER_FILE, file]) hash.update(readFileSync(other));
  return hash.digest('hex');
}

function isCurrent(settings: Settings) {
  try {
    return readFileSync(settings.stampFile, 'utf8') === stampOf(settings);
  } catch {
    // A file is missing or too large. If it is the source's, building says so.
    return false;
  }
}

function builtEarlier({ file }: Settings): Built {
  const bytes = existsSync(file) ? readFileSync(file) : null;
  return { file, edition: bytes && isWholeTimetable(bytes) ? openTimetable(bytes).edition : null };
}

function write(settings: Settings, bytes: Uint8Array, report: string[]) {
  replaceFile(settings.file, bytes);
  replaceFile(settings.reportFile, report.map((line) => `${line}\n`).join(''));
  replaceFile(settings.stampFile, stampOf(settings));
}

async function importInto(settings: Settings): Promise<Built> {
  const { source, pinned, downloadFolder, file, reportFile } = settings;
  const zips = await (source ? readSource(source) : readPinned(pinned, downloadFolder));
  const { bytes, report, trainCount, stationCount } = importFeeds(zips);
  const { edition } = openTimetable(bytes);
  write(settings, bytes, reportLines(report));

  const findings = reportLines(report, EXAMPLES_SHOWN);
  const size = `${Math.ceil(bytes.length / 1000)} kB`;
  console.error(
    [
      `Timetable of ${edition.publishedOn}: ${trainCount} trains and ${stationCount} stations in ${size}.`,
      ...findings,
      ...(findings.length > 0 ? [`They are all listed in ${reportFile}.`] : []),
      edition.credit,
    ].join('\n'),
  );
  if (!source)
    console.error('The feed states no licence. Read docs/timetable.md before you publish it.');
  return { file, edition };
}

/** Nobody asked for the download, so its failure stops nothing. The next start tries again. */
function goOnWithoutDownload(settings: Settings, problem: string): Built {
  const earlier = builtEarlier(settings);
  if (!earlier.edition) replaceFile(settings.file, '');
  const outcome = earlier.edition ? 'the last one stays' : 'there is none';
  console.error(
    `Can't download the timetable (${problem}), so ${outcome}. Start again when online, or set TIMETABLE_SOURCE.`,
  );
  return earlier;
}

/** Builds the packed timetable. If a given source is faulty it throws, and the last file stays. */
export async function buildTimetable(options?: Options): Promise<Built> {
  const settings = settingsFrom(options);
  if (settings.source === NONE) {
    write(settings, new Uint8Array(), []);
    console.error(`There is no timetable, as TIMETABLE_SOURCE is ${NONE}.`);
    return { file: settings.file, edition: null };
  }
  return importInto(settings).catch(({ message, code }: NodeJS.ErrnoException) => {
    // A refusal on every address of a host has a code and no message.
    const problem = message || String(code);
    if (!settings.source) return goOnWithoutDownload(settings, problem);
    const kept = builtEarlier(settings).edition ? '\nThe last good timetable stays.' : '';
    throw new Error(
      `Can't read TIMETABLE_SOURCE (${shownSource(settings.source)}): ${problem}${kept}`,
    );
  });
}

/** Builds the packed timetable, unless it is current for the source. */
export async function ensureTimetable(options?: Options): Promise<Built> {
  const settings = settingsFrom(options);
  return isCurrent(settings) ? builtEarlier(settings) : buildTimetable(options);
}
