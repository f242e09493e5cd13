import { createHmac, timingSafeEqual } from 'node:crypto';

/** Short enough that two calls in a row fit inside the app's 15 seconds. */
const defaultTimeoutMs = 7_000;

interface Endpoint {
  baseUrl: string;
  authorization: string;
  timeoutMs?: number;
}

export interface Answer {
  ok: boolean;
  status: number;
  body: unknown;
}

/** Gives a provider's answer, refusals included. Rejects when what it did is unknown. */
export async function callProvider(
  { baseUrl, authorization, timeoutMs = defaultTimeoutMs }: Endpoint,
  method: 'GET' | 'POST',
  path: string,
  body?: object,
): Promise<Answer> {
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: { authorization, accept: 'application/json', 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const { ok, status } = response;
  const text = await response.text();
  if (status >= 500) throw new Error(`The provider answered ${status}`);
  return { ok, status, body: JSON.parse(text) };
}

export function bodyOf({ ok, status, body }: Answer): unknown {
  if (!ok)
    throw new Error(`The provider answered ${status}: ${JSON.stringify(body).slice(0, 200)}`);
  return body;
}

/** Both providers sign a callback's bytes with HMAC-SHA256, in hexadecimal. */
export function signedWith(key: string, body: Buffer, signature: unknown): boolean {
  const expected = createHmac('sha256', key).update(body).digest();
  const given = Buffer.from(typeof signature === 'string' ? signature : '', 'hex');
  return given.length === expected.length && timingSafeEqual(given, expected);
}
