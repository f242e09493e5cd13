import type { RouteSpec } from '@city-market/core/api/route';
import { limits } from '@city-market/core/limits';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((child) => nestsDeeperThan(child, depth - 1));
}

function acceptJson(scope: FastifyInstance): void {
  const parse = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      void parse(request, text || '{}', (error, body: unknown) =>
        nestsDeeperThan(body, limits.bodyDepth)
          ? done(new ApiError('too_large'))
          : done(error, body),
      ),
  );
  // Some clients label an empty POST as a form.
  scope.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) =>
    text ? done(new ApiError('invalid_input')) : done(null, {}),
  );
}

/** Providers sign the exact bytes of a callback, so those must arrive untouched. */
function acceptBytes(scope: FastifyInstance): void {
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
}

async function acceptFile(scope: FastifyInstance): Promise<void> {
  await scope.register(multipart, {
    limits: { fileSize: limits.uploadBytes, files: 1, fields: 10, fieldSize: 1_024 },
  });
}

export const bodyParsers = { json: acceptJson, bytes: acceptBytes, file: acceptFile };

export function bodyKindOf(spec: RouteSpec): keyof typeof bodyParsers {
  if (spec.upload) return 'file';
  return spec.body ? 'json' : 'bytes';
}
