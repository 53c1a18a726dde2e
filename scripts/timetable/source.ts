import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import type { FeedZip } from './importFeeds';
import { replaceFile } from './replaceFile';

export const NONE = 'none';

export interface PinnedEdition {
  name: string;
  url: string;
  sha256: string;
}

const editionAt = (commit: string) =>
  `https://raw.githubusercontent.com/Neo2308/indianrailways-gtfs/${commit}/gtfs/gtfs.zip`;

export const PINNED_EDITIONS: PinnedEdition[] = [
  {
    name: 'gtfs-2026-08-30.zip',
    url: editionAt('b340b7048e99c18330ad333e8210d61161ac7a43'),
    sha256: 'a0347d046ccc66b182f08df88dd5eb6153fd19610a58c87d14e1e6910c937be8',
  },
  {
    name: 'gtfs-2026-05-30.zip',
    url: editionAt('e510b792746335251fb5e69af946e4c92abcd211'),
    sha256: '466811f9f12fffc654ebfd769e4897a017f54cffe1d8dbdc1fd5d20cab0de04c',
  },
];

export const MAX_ZIP_BYTES = 100_000_000;
/** A start with no network goes on after this long. */
const SILENCE_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;

const isUrl = (source: string) => /^https?:\/\//i.test(source);

/** A URL's password or token stays out of messages. */
export const shownSource = (source: string) =>
  isUrl(source) ? source.replace(/\/\/[^/]*@/, '//').replace(/\?.*/, '') : source;

/** The zips on this machine that a source names. A URL has none. */
export function sourceFiles(source: string): string[] {
  if (source === NONE || isUrl(source)) return [];
  const stats = statSync(source, { throwIfNoEntry: false });
  if (!stats)
    throw new Error(`there is no such file. Give a GTFS zip, its folder or URL, or ${NONE}.`);
  if (!stats.isDirectory()) return [source];
  return readdirSync(source)
    .filter((name) => /^[^.].*\.zip$/i.test(name))
    .sort()
    .map((name) => path.join(source, name));
}

export function readZip(file: string): FeedZip {
  const name = path.basename(file);
  if (statSync(file).size > MAX_ZIP_BYTES) {
    throw new Error(`${name} is over the limit of ${MAX_ZIP_BYTES / 1e6} MB.`);
  }
  return { name, zip: readFileSync(file) };
}

async function download(url: string): Promise<Buffer> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  try {
    const reply = await axios.get<Buffer>(url, {
      responseType: 'arraybuffer',
      maxContentLength: MAX_ZIP_BYTES,
      timeout: SILENCE_TIMEOUT_MS,
      signal,
    });
    return reply.data;
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  }
}

export async function readSource(source: string): Promise<FeedZip[]> {
  if (!isUrl(source)) return sourceFiles(source).map(readZip);
  return [{ name: path.basename(shownSource(source)), zip: await download(source) }];
}

const sha256Of = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** Downloads are kept in `folder`, so that a new importer needs no network. */
export const readPinned = (editions: readonly PinnedEdition[], folder: string) =>
  Promise.all(
    editions.map(async ({ name, url, sha256 }): Promise<FeedZip> => {
      const file = path.join(folder, name);
      const kept = await readFile(file).catch(() => null);
      if (kept && sha256Of(kept) === sha256) return { name, zip: kept };

      console.error(`Downloading ${url}`);
      const zip = await download(url);
      if (sha256Of(zip) !== sha256) throw new Error(`${name} does not have its pinned SHA-256`);
      replaceFile(file, zip);
      return { name, zip };
    }),
  );
