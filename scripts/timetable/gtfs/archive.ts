import AdmZip from 'adm-zip';
import Papa from 'papaparse';
import { plainText } from '@/src/domain/typedText';

/** Fifteen times the all-India stop_times.txt. */
export const MAX_TABLE_BYTES = 160_000_000;
const CHUNK_CHARS = 1_000_000;
const SHOWN_CHARS = 40;

/** A cell as a message can show it: short, and with no control character. */
export const quoted = (cell: string) => JSON.stringify(cell.slice(0, SHOWN_CHARS));

/** Rows count from 1 with the header, as in a spreadsheet. */
export const rowError = (file: string, row: number, problem: string) =>
  new Error(`${file}, row ${row}: ${problem}`);

/** Gives the row's trimmed cell, or '' where the table has no such column. */
export type Cell = (column: string) => string;

const columnName = (heading: string) =>
  plainText(heading)
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

function columnsOf(header: string[], required: readonly string[]) {
  const names = header.map(columnName);
  const missing = required.filter((name) => !names.includes(name));
  if (missing.length > 0) {
    throw new Error(
      `the header lacks ${missing.join(', ')}. A GTFS table is UTF-8, with commas, and begins with its header.`,
    );
  }
  const repeated = names.find((name, index) => name && names.indexOf(name) !== index);
  if (repeated) throw new Error(`the header has ${quoted(repeated)} twice.`);
  return new Map(names.map((name, index) => [name, index]));
}

const PRINTABLE_ASCII = /^[!-~]*$/;

/** An error thrown by `onRow` is given the file and row. */
function readRows(
  file: string,
  text: string,
  required: readonly string[],
  onRow: (cell: Cell, row: number) => void,
) {
  let columns: Map<string, number> | undefined;
  let width = 0;
  let cells: string[] = [];
  let row = 0;
  const cell: Cell = (column) => {
    const value = cells[columns?.get(column) ?? width] ?? '';
    return PRINTABLE_ASCII.test(value) ? value : plainText(value);
  };

  function step({ data, errors }: Papa.ParseStepResult<string[]>) {
    row++;
    cells = data;
    if (errors[0]) throw new Error(`${errors[0].message}.`);
    if (cells.every((value) => value.trim() === '')) return;
    if (!columns) {
      columns = columnsOf(cells, required);
      width = cells.length;
    } else if (cells.length !== width) {
      throw new Error(`it has ${cells.length} cells, and the header has ${width}.`);
    } else {
      onRow(cell, row);
    }
  }

  try {
    const config = { delimiter: ',', newline: '\n', chunkSize: CHUNK_CHARS, step } as const;
    Papa.parse(text.replace(/\r\n?/g, '\n'), config);
  } catch (error) {
    throw rowError(file, row, (error as Error).message);
  }
}

/** The tables of a GTFS zip, which may lie in a folder inside it. */
export function openArchive(zip: Buffer) {
  const entries = new AdmZip(zip).getEntries();
  const entryOf = (file: string) => {
    const [entry, another] = entries.filter(({ name }) => name.toLowerCase() === file);
    if (another) throw new Error(`the zip holds ${file} more than once.`);
    return entry;
  };

  return {
    has: (file: string) => Boolean(entryOf(file)?.header.size),
    savedAt: (file: string) => entryOf(file)?.header.time,

    read(file: string, required: readonly string[], onRow: (cell: Cell, row: number) => void) {
      const entry = entryOf(file);
      if (!entry) throw new Error(`the zip has no ${file}.`);
      if (entry.header.size > MAX_TABLE_BYTES) {
        throw new Error(`${file} is over the limit of ${MAX_TABLE_BYTES / 1e6} MB for one table.`);
      }
      let text;
      try {
        text = entry.getData().toString('utf8');
      } catch (error) {
        throw new Error(`${file} is damaged: ${(error as Error).message}`);
      }
      if (text.trim() === '') throw new Error(`${file} is empty.`);
      readRows(file, text, required, onRow);
    },
  };
}

export type Archive = ReturnType<typeof openArchive>;

/** A row may be repeated, but two rows that differ may not share an id. */
export function setOnce<Value>(map: Map<string, Value>, id: string, value: Value) {
  if (id === '') throw new Error('its id is empty.');
  if (map.has(id) && JSON.stringify(map.get(id)) !== JSON.stringify(value)) {
    throw new Error(`an earlier row says something else about ${quoted(id)}.`);
  }
  map.set(id, value);
}
