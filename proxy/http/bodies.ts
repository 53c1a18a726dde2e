import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { BODIES_MAX_BYTES, ENTRY_OVERHEAD_BYTES } from '../limits';

export const JSON_TYPE = 'application/json; charset=utf-8';

const ENCODERS = {
  // Above 5, Brotli takes many times as long for a few per cent.
  br: (json: string) =>
    brotliCompressSync(json, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 5,
        [constants.BROTLI_PARAM_SIZE_HINT]: json.length,
      },
    }),
  gzip: (json: string) => gzipSync(json, { level: 9 }),
  identity: (json: string) => Buffer.from(json),
};
const ENCODINGS = Object.keys(ENCODERS) as (keyof typeof ENCODERS)[];

/** Sends replies that anybody may have, each with an ETag and compressed only once. */
export function createSharedSender() {
  const etags = new WeakMap<object, string>();
  const bodies = new LRUCache<string, Buffer>({
    maxSize: BODIES_MAX_BYTES,
    sizeCalculation: (body) => body.length + ENTRY_OVERHEAD_BYTES,
  });

  return (
    { headers }: FastifyRequest,
    reply: FastifyReply,
    record: object,
    toJson: () => string,
  ) => {
    let json: string | undefined;
    let etag = etags.get(record);
    if (!etag) {
      json = toJson();
      etag = `"${hash('sha1', json, 'base64url').slice(0, 16)}"`;
      etags.set(record, etag);
    }
    reply.headers({ etag: `W/${etag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

    const encoding = negotiate(headers['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';
    let body = bodies.get(etag + encoding);
    if (!body) {
      const encoded = ENCODERS[encoding](json ?? toJson());
      // A copy, since a small buffer is a view of a larger one and would keep all of it alive.
      body = Buffer.alloc(encoded.length, encoded);
      bodies.set(etag + encoding, body);
    }
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.type(JSON_TYPE).send(body);
  };
}
