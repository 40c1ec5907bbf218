import { id } from '@faaji/contract/api/fields';
import { LIMITS } from '@faaji/contract/limits';
import { z } from 'zod';
import { Refusal } from './errors.ts';

const nestsPast = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsPast(inner, depth - 1)));

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  if (nestsPast(input, LIMITS.bodyDepth))
    throw new Refusal('invalid_request', 'That request is nested too deeply.');
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  // Our own rules speak in whole sentences; zod's need the field's name.
  const field = issue && issue.code !== 'custom' && issue.path.length > 0 ? `${issue.path.join('.')}: ` : '';
  throw new Refusal('invalid_request', `${field}${issue?.message}`);
}

/** A schema as it travels, in the dialect that both OpenAPI 3.0 and Fastify's serialiser read. */
export const toJsonSchema = (schema: z.ZodType): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io: 'input',
    override({ jsonSchema }) {
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
    },
  });

const pathWord = z
  .string()
  .max(LIMITS.shortFieldLength)
  .regex(/^[\w.-]+$/);

/** Splits `'GET /payments/:id'` into its method, its path and the schema of its parameters. */
export function readRoute(route: string): { method: string; path: string; params: z.ZodObject } {
  const [method = '', path = ''] = route.split(' ');
  const names = path.match(/(?<=:)\w+/g) ?? [];
  const fields = names.map((name) => [name, /^id$|Id$/.test(name) ? id : pathWord] as const);
  return { method, path, params: z.object(Object.fromEntries(fields)) };
}
