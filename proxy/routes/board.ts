import { z } from 'zod';
import { ProxyError } from '../errors';
import { defineRoute } from './route';

export const boardRoute = defineRoute({
  path: '/v1/stations/:code/board',
  summary: 'Trains due at a station within two hours',
  input: z.object({}),
  reply: z.object({}),
  answer: () => Promise.reject(new ProxyError('PROVIDER_UNAVAILABLE')),
});
