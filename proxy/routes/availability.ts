import { z } from 'zod';
import { ProxyError } from '../errors';
import { defineRoute } from './route';

const availabilityRoute = defineRoute({
  path: '/v1/trains/:number/availability',
  summary: 'Seats and fares on six dates, for every class of a train',
  input: z.object({}),
  reply: z.object({}),
  answer: () => Promise.reject(new ProxyError('PROVIDER_UNAVAILABLE')),
});

export const availabilityRoutes = [availabilityRoute];
