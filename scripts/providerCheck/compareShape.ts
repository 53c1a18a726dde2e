import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;
/** The JSON types at each path, such as `data.route[].platform`. */
type Shape = Map<string, Set<string>>;

const add = (shape: Shape, path: string, type: string) =>
  shape.set(path, (shape.get(path) ?? new Set<string>()).add(type));

function expectedShape(schema: JsonSchema | boolean, path: string, shape: Shape): Shape {
  if (typeof schema === 'boolean') return shape;
  const { type = [], anyOf = [], oneOf = [], items = [], properties = {} } = schema;
  for (const name of [type].flat()) add(shape, path, name.replace('integer', 'number'));
  for (const option of [...anyOf, ...oneOf]) expectedShape(option, path, shape);
  for (const item of [items].flat()) expectedShape(item, `${path}[]`, shape);
  for (const [name, field] of Object.entries(properties))
    expectedShape(field, `${path}.${name}`, shape);
  return shape;
}

function actualShape(value: unknown, path: string, shape: Shape): Shape {
  if (value === null) return add(shape, path, 'null');
  if (Array.isArray(value)) {
    for (const item of value) actualShape(item, `${path}[]`, shape);
    return add(shape, path, 'array');
  }
  if (typeof value === 'object') {
    for (const [name, field] of Object.entries(value)) actualShape(field, `${path}.${name}`, shape);
  }
  return add(shape, path, typeof value);
}

const parentOf = (path: string) => path.replace(/\.[^.]*$/, '');

/**
 * The adapter forgives a field that is missing or malformed, so a renamed one would go unnoticed.
 * This names such fields, and gives no values.
 */
export function compareShape(schema: z.ZodType, data: unknown) {
  const expected = expectedShape(
    z.toJSONSchema(schema, {
      io: 'input',
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema }) {
        // The adapter reads such a number from text too.
        if (zodSchema instanceof z.ZodNumber && zodSchema.def.coerce)
          jsonSchema.anyOf = [{ type: 'string' }];
      },
    }),
    'data',
    new Map(),
  );
  const actual = actualShape(data, 'data', new Map());
  const fieldsOf = (shape: Shape) => [...shape.keys()].filter((path) => !path.endsWith('[]'));
  const readObjects = new Set(
    fieldsOf(expected)
      .filter((path) => path !== 'data')
      .map(parentOf),
  );

  return {
    mistyped: [...expected].flatMap(([path, wanted]) =>
      [...(actual.get(path) ?? [])]
        .filter((type) => type !== 'null' && !wanted.has(type))
        .map((type) => `${path} is ${type}, not ${[...wanted].join(' or ')}`),
    ),
    absent: fieldsOf(expected).filter(
      (path) => !actual.has(path) && actual.get(parentOf(path))?.has('object'),
    ),
    unread: fieldsOf(actual).filter(
      (path) => !expected.has(path) && readObjects.has(parentOf(path)),
    ),
  };
}
