import { readRoute, toJsonSchema } from '../../src/platform/schemas.ts';

function fieldsIn(schema, path) {
  const branches = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (branches) return branches.flatMap((branch) => fieldsIn(branch, path));
  const inner = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ path, schema }, ...inner.flatMap(([key, field]) => fieldsIn(field, [...path, key]))];
}

/** The schemas that a request to a route must pass, by the part of it that each reads. */
export const schemasOf = (route, { query, body }) =>
  Object.entries({ params: readRoute(route).params, query, body }).filter(([, schema]) => schema);

/** Every field that an endpoint reads, optional and nested ones too, with its JSON Schema. */
export const fieldsOf = (route, endpoint) =>
  schemasOf(route, endpoint)
    .flatMap(([part, schema]) => fieldsIn(toJsonSchema(schema), [part]))
    .filter(({ path }) => path.length > 1 || path[0] === 'body');
