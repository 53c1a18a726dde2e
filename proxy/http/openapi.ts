import { z } from 'zod';
import { errorReplySchema } from '@/src/domain/records/reply';
import type { Route } from '../routes/route';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output' = 'output') =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const jsonBody = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema: jsonSchema(schema) } },
});

const AUTOMATIC = {
  name: 'auto',
  in: 'query',
  description: 'Marks a refresh that nobody asked for. It may get an older copy.',
  schema: { type: 'string', enum: ['1'] },
};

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
    return { get: { ...common, parameters: [...parametersOf(route), AUTOMATIC] } };
  const requestBody = { required: true, ...jsonBody('The question', route.input) };
  return { post: { ...common, parameters: [AUTOMATIC], requestBody } };
}

export const openApiDocument = (routes: Route[]) => ({
  openapi: '3.0.3',
  info: { title: 'Seeti proxy', version: '1' },
  paths: Object.fromEntries(
    routes.map((route) => [route.path.replace(/:(\w+)/g, '{$1}'), operationsOf(route)]),
  ),
  components: { responses: { Error: jsonBody('Why there is no answer', errorReplySchema) } },
});
