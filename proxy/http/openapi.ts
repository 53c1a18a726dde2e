import { z } from 'zod';
import { errorReplySchema } from '@/src/domain/records/reply';
import type { Route } from '../routes/route';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output' = 'output') =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const jsonBody = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema: jsonSchema(schema) } },
});

const FLAG = { type: 'string', enum: ['1'] };
const PURPOSES = [
  { name: 'auto', schema: FLAG, description: 'A refresh that nobody asked for. It goes last.' },
  { name: 'alarm', schema: FLAG, description: 'A report that an alarm needs. It goes first.' },
  {
    name: 'maxAge',
    schema: { type: 'integer', minimum: 0 },
    description: 'A copy of up to this many seconds old will do.',
  },
].map((parameter) => ({ ...parameter, in: 'query' }));

function parametersOf({ path, input }: Route) {
  const { required = [] } = jsonSchema(input, 'input');
  return Object.entries(jsonSchema(input).properties ?? {}).map(([name, schema]) => ({
    name,
    in: path.split('/').includes(`:${name}`) ? 'path' : 'query',
    required: required.includes(name),
    schema,
  }));
}

function operationsOf(route: Route) {
  const common = {
    summary: route.summary,
    responses: {
      200: jsonBody('The answer', route.reply),
      default: { $ref: '#/components/responses/Error' },
    },
  };
  if (route.method !== 'POST')
    return { get: { ...common, parameters: [...parametersOf(route), ...PURPOSES] } };
  const requestBody = { required: true, ...jsonBody('The question', route.input) };
  return { post: { ...common, parameters: PURPOSES, requestBody } };
}

export const openApiDocument = (routes: Route[]) => ({
  openapi: '3.0.3',
  info: { title: 'Seeti proxy', version: '1' },
  paths: Object.fromEntries(
    routes.map((route) => [route.path.replace(/:(\w+)/g, '{$1}'), operationsOf(route)]),
  ),
  components: { responses: { Error: jsonBody('Why there is no answer', errorReplySchema) } },
});
