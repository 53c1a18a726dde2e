import { z } from 'zod';
import { ProxyError } from '../errors';
import { defineRoute } from './route';

const betweenRoute = defineRoute({
  path: '/v1/trains',
  summary: 'Trains between two stations on a date',
  input: z.object({}),
  reply: z.object({}),
  answer: () => Promise.reject(new ProxyError('PROVIDER_UNAVAILABLE')),
});

export const betweenRoutes = [betweenRoute];
