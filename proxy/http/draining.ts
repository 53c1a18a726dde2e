import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '@/src/domain/time';
import { ProxyError } from '../errors';
import { ANSWER_WITHIN_MS } from '../limits';

/** Every request that was taken has been answered by then. What is left is a stalled client. */
const DRAINED_WITHIN_MS = ANSWER_WITHIN_MS + SECOND_MS / 2;
const POLL_MS = 100;

/** On close, finishes the requests under way, refuses new ones, and then drops every connection. */
export function drainOnClose(app: FastifyInstance) {
  const { server } = app;
  let isClosing = false;
  let requestsUnderWay = 0;
  server.on('request', (_, response) => {
    requestsUnderWay += 1;
    response.on('close', () => (requestsUnderWay -= 1));
  });

  // A connection that is kept alive can still send requests after the server has stopped listening.
  app.addHook('preHandler', (_request, _reply, done) =>
    done(isClosing ? new ProxyError('SHUTTING_DOWN') : undefined),
  );
  app.addHook('preClose', async () => {
    isClosing = true;
    const deadlineMs = performance.now() + DRAINED_WITHIN_MS;
    const timer = setInterval(() => {
      if (requestsUnderWay > 0 && performance.now() < deadlineMs) return;
      server.closeAllConnections();
      clearInterval(timer);
    }, POLL_MS).unref();
  });
}
