import { languages, type Language } from '@city-market/core/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database/outage';
import { ApiError } from './api-error';

/** The language a request asks for, or else its sender's own. */
export function languageOf(request: FastifyRequest): Language {
  const wishes = [
    request.headers['accept-language']?.slice(0, 2).toLowerCase(),
    request.viewer?.lang,
    (request.body as { lang?: unknown } | null | undefined)?.lang,
  ];
  return wishes.find((wish): wish is Language => languages.includes(wish as Language)) ?? 'en';
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return new ApiError('too_large');
  if (statusCode === 429) return new ApiError('too_fast');
  if (statusCode === 404) return new ApiError('not_found');
  if (statusCode < 500) return new ApiError('invalid_input');
  return new ApiError(isOutage(error) ? 'unavailable' : 'server_error');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error);
  if (refusal.status >= 500 && refusal !== error) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  void reply
    .code(refusal.status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(refusal.replyIn(languageOf(request)));
}
