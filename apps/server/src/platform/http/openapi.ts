import { contract, type RouteKey } from '@city-market/core/api/contract';
import { errorReply } from '@city-market/core/api/fields';
import type { RouteSpec } from '@city-market/core/api/route';
import { errors } from '@city-market/core/errors';
import { z } from 'zod';

type Json = Record<string, unknown>;

function schemaOf(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), $schema: undefined };
}

const asJson = (schema: Json): Json => ({ content: { 'application/json': { schema } } });

function parametersOf(place: string, part: z.ZodObject | undefined): Json[] {
  const { properties = {}, required = [] } = part ? schemaOf(part) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf(spec: RouteSpec): Json | undefined {
  if (!spec.upload) return spec.body && asJson(schemaOf(spec.body));
  const file = { type: 'string', format: 'binary' };
  const schema = { type: 'object', properties: { file }, required: ['file'] };
  return { content: { 'multipart/form-data': { schema } } };
}

function operationOf(spec: RouteSpec, path: string): Json {
  return {
    summary: spec.summary,
    tags: [path.split('/')[1]],
    'x-access': spec.access,
    security: spec.access === 'public' ? [{}, { session: [] }] : [{ session: [] }],
    parameters: [
      ...parametersOf('path', spec.params),
      ...parametersOf('query', spec.query),
      ...parametersOf('header', spec.headers),
    ],
    requestBody: requestBodyOf(spec),
    responses: {
      200: { description: 'Done', ...(spec.reply && asJson(schemaOf(spec.reply))) },
      default: { description: 'Refused', ...asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

/** Describes the routes that this server mounts, from the schemas that validate them. */
export function openApiDocument(keys: RouteKey[]): Json {
  const paths: Record<string, Json> = {};
  for (const key of keys) {
    const [method = '', path = ''] = key.split(' ');
    const item = (paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`] ??= {});
    item[method.toLowerCase()] = operationOf(contract[key], path);
  }
  const refusal = errorReply.extend({ code: z.enum(Object.keys(errors)) });
  return {
    openapi: '3.1.0',
    info: { title: 'City Market API', version: '1' },
    paths,
    components: {
      schemas: { Error: schemaOf(refusal) },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
