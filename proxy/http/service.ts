import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import type { Service } from '@/src/domain/records/service';
import { isWholeTimetable, openTimetable } from '@/src/domain/timetable/file';
import { FORMAT_VERSION } from '@/src/domain/timetable/layout';

const ENCODERS = {
  // Only 11 is much smaller, and it takes seconds.
  br: (bytes: Uint8Array) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (bytes: Uint8Array) => promisify(gzip)(bytes),
  identity: async (bytes: Uint8Array) => Buffer.from(bytes),
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

export function readTimetableFile(file: string): Uint8Array {
  const bytes = readFileSync(file);
  if (isWholeTimetable(bytes)) return bytes;
  throw new Error(`${file} is not a whole timetable. Make one with \`npm run timetable\`.`);
}

/** Serves the packed timetable, compressed once for each encoding. Gives what is on offer. */
function addTimetableRoute(app: FastifyInstance, bytes: Uint8Array) {
  const { id, publishedOn } = openTimetable(bytes).edition;
  const bodies: Partial<Record<Encoding, Promise<Buffer>>> = {};
  app.get('/v1/timetable', async ({ headers }, reply) => {
    reply.headers({ etag: `W/"${id}"`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(`"${id}"`)) return reply.code(304).send();
    const encoding = negotiate(headers['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';
    const body = await (bodies[encoding] ??= ENCODERS[encoding](bytes));
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.type('application/octet-stream').send(body);
  });
  return { id, publishedOn, byteLength: bytes.length, format: FORMAT_VERSION };
}

/** Tells the app what this proxy has, and serves its timetable if it has one. */
export function addServiceRoutes(
  app: FastifyInstance,
  mode: Service['mode'],
  timetable: Uint8Array | null,
) {
  const service: Service = { mode, timetable: timetable && addTimetableRoute(app, timetable) };
  app.get('/v1/service', (_, reply) => reply.header('cache-control', 'no-store').send(service));
}
