import type { RouteKey } from '@city-market/core/api/contract';
import type { Client } from '../support/client';

export interface Schema {
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
}

export interface Operation {
  parameters: { name: string; in: 'path' | 'query' | 'header' }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

/** The operations that a server publishes, under the contract's keys. */
export async function publishedOperations(client: Client) {
  const response = await client.send('GET /openapi.json');
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Operation>> };
  const entries = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const pattern = path.replace('/api', '').replace(/\{(\w+)\}/g, ':$1');
      return [`${method.toUpperCase()} ${pattern}` as RouteKey, operation] as const;
    }),
  );
  return new Map(entries);
}
