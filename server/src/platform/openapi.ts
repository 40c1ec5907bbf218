import type { Endpoint } from '@faaji/contract/api/endpoint';
import { askFor } from '@faaji/contract/files';
import { PROBLEM_STATUS } from '@faaji/contract/problems';
import { z } from 'zod';
import { readRoute, toJsonSchema } from './schemas.ts';

const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(PROBLEM_STATUS)),
  detail: z.string(),
});

const content = (type: string, schema: z.ZodType) => ({
  content: { [type]: { schema: toJsonSchema(schema) } },
});

function parameters(place: 'path' | 'query', object: z.ZodObject = z.object()): object[] {
  const { properties = {}, required = [] } = toJsonSchema(object);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ body, file }: Endpoint): object | undefined {
  if (!file) return body && { required: true, ...content('application/json', body) };
  const schema = { type: 'string', format: 'binary' };
  return { required: true, description: askFor(file), content: { 'application/octet-stream': { schema } } };
}

function success({ answer, produces }: Endpoint): object {
  if (answer) return { 200: { description: 'Done', ...content('application/json', answer) } };
  if (produces) return { 200: { description: 'Done', ...content(produces, z.string()) } };
  return { 204: { description: 'Done' } };
}

export function describeApi(title: string, endpoints: Record<string, Endpoint>): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [route, endpoint] of Object.entries(endpoints)) {
    const { method, path, params } = readRoute(route);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = {
      summary: endpoint.summary,
      tags: [endpoint.access],
      security: endpoint.access === 'anyone' ? [] : [{ accessToken: [] }],
      parameters: [...parameters('path', params), ...parameters('query', endpoint.query)],
      requestBody: requestBody(endpoint),
      responses: { ...success(endpoint), default: { $ref: '#/components/responses/Problem' } },
    };
  }
  return {
    openapi: '3.0.3',
    info: { title, version: '1' },
    servers: [{ url: '/v1' }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Problem: { description: 'Refused', ...content('application/problem+json', problem) } },
    },
  };
}
