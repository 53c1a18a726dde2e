import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** Metro puts a hash of a file's content in its name, so such a file never changes. */
export const HASHED_NAME = /[.-][\da-f]{32}[^\\/]*$/;

export const addWebApp = (app: FastifyInstance, webRoot: string) =>
  app.register(fastifyStatic, {
    root: path.resolve(webRoot),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', caching);
      response.setHeader('vary', 'accept-encoding');
    },
  });

/** Answers any of the app's links with its page, but not a missing script or route. */
export const sendAppForLink = ({ method, url }: FastifyRequest, reply: FastifyReply) =>
  ['GET', 'HEAD'].includes(method) && !/^\/(v1|_expo|assets)\//.test(url)
    ? reply.sendFile('index.html')
    : undefined;
