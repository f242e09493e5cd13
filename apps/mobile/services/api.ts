import type { ReplyOf, RequestOf, RouteKey } from '@city-market/core/api/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { usePreferences } from '@/stores/preferences';
import { sessionRestored, setSessionToken, useSession } from '@/stores/session';
import { ApiFailure } from './api-failure';
import { recheckNetwork } from './network';
import { noteServerTime } from './server-clock';
import { serverUrl } from './server-url';

const timeoutMs = 15_000;
const uploadTimeoutMs = 120_000;

/** A part of a request may be left out when everything in it may. */
type Parts<Request> = Partial<Request> & {
  [Part in keyof Request as object extends Request[Part] ? never : Part]: Request[Part];
};
type Options<Key extends RouteKey> = Parts<RequestOf<Key>> & { signal?: AbortSignal };
type Arguments<Key extends RouteKey> =
  object extends Options<Key> ? [options?: Options<Key>] : [options: Options<Key>];

interface AnyOptions {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

/** A browser's file, or the description of a local one that React Native's FormData takes. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

const client = create({
  baseURL: serverUrl('/api'),
  timeout: timeoutMs,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { serialize: queryString },
});

function queryString(query: Record<string, unknown>): string {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function asFailure(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  const { response } = error;
  if (!response) {
    recheckNetwork();
    return new ApiFailure(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  }
  noteServerTime(response.headers['x-server-time']);
  const isOurs = typeof response.data?.code === 'string';
  // Anything else comes from a proxy in front of a server that is down.
  if (!isOurs) recheckNetwork();
  return new ApiFailure(
    'refused',
    response.status,
    isOurs ? response.data : { code: 'unavailable' },
  );
}

async function send<Reply>(
  key: RouteKey,
  { params = {}, query, headers, body, signal }: AnyOptions,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  await sessionRestored;
  const { token } = useSession.getState();
  const [method, path = ''] = key.split(' ');
  try {
    const response = await client.request<Reply>({
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
      params: query,
      data: body ?? (method === 'GET' || method === 'DELETE' ? undefined : {}),
      headers: {
        'Accept-Language': usePreferences.getState().language,
        ...authHeaders(),
        ...headers,
      },
      signal,
      ...config,
    });
    noteServerTime(response.headers['x-server-time']);
    return response.data;
  } catch (error) {
    const failure = asFailure(error);
    // A late answer to an earlier session's request must not end the present one.
    const isPresentSession = token !== null && token === useSession.getState().token;
    if (failure instanceof ApiFailure && failure.status === 401 && isPresentSession) {
      await setSessionToken(null, true);
    }
    throw failure;
  }
}

/** Calls one of the contract's routes, and throws an `ApiFailure` unless it succeeds. */
export function request<Key extends RouteKey>(
  key: Key,
  ...[options]: Arguments<Key>
): Promise<ReplyOf<Key>> {
  return send(key, (options ?? {}) as AnyOptions);
}

export function upload<Key extends RouteKey>(
  key: Key,
  options: Options<Key> & { file: UploadFile; onProgress?: (fraction: number) => void },
): Promise<ReplyOf<Key>> {
  const body = new FormData();
  body.append('file', options.file as Blob);
  // Without this header axios labels React Native's FormData as URL-encoded, which Android refuses.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return send(
    key,
    { ...(options as AnyOptions), body, headers },
    {
      timeout: uploadTimeoutMs,
      onUploadProgress: ({ progress = 0 }) => options.onProgress?.(progress),
    },
  );
}
