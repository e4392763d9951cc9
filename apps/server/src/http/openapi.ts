import type { Route } from '@tto/model/api/route';
import { problemReply } from '@tto/model/protocol';
import { entities, kinds } from '@tto/model/rows';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

function describe(schema: v.GenericSchema): JsonSchema {
  // Checks such as "is a known zone" have no JSON Schema form; the description says them.
  return toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore', typeMode: 'input' });
}

function asJson(schema: object): object {
  return { 'application/json': { schema } };
}

function parametersOf({ path, query }: Route): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  }));
  const { properties = {}, required = [] } = query ? describe(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const key = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };
  return [...inPath, ...inQuery, ...(path.includes('/commands/') ? [key] : [])];
}

const BYTES = { 'application/octet-stream': {} };

function operationOf(route: Route): object {
  const body = route.bytes === 'body' ? BYTES : route.body && asJson(describe(route.body));
  return {
    summary: route.summary,
    security: route.open ? [] : [{ bearer: [] }],
    parameters: parametersOf(route),
    requestBody: body && { required: true, content: body },
    responses: {
      200: {
        description: 'Done',
        content: route.bytes === 'reply' ? BYTES : asJson(describe(route.reply)),
      },
      default: {
        description: 'Refused',
        content: asJson({ $ref: '#/components/schemas/problem' }),
      },
    },
  };
}

export function openApiDocument(routes: Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  const fields = kinds.map((kind) => [kind, describe(entities[kind].schema)]);
  return {
    openapi: '3.1.0',
    info: {
      title: 'Touring Team Organiser',
      version: '1',
      description: 'Live changes come over a WebSocket at /tours/{id}/socket.',
    },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: { problem: describe(problemReply), ...Object.fromEntries(fields) },
    },
  };
}
