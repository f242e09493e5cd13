import { deepStrictEqual } from 'node:assert';
import { contract, type ReplyOf, type RouteKey } from '@city-market/core/api/contract';
import type { RouteSpec } from '@city-market/core/api/route';
import { z } from 'zod';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  /** JSON, or a FormData for an upload. */
  body?: unknown;
}

export interface Refusal extends Record<string, unknown> {
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export interface Outcome<Key extends RouteKey> {
  status: number;
  body: ReplyOf<Key> & Partial<Refusal>;
}

/** Fails on a missing, mistyped or undeclared field, so no reply can leak a column. */
function checkAgainstContract(key: RouteKey, body: unknown) {
  const { reply }: RouteSpec = contract[key];
  if (!reply) return;
  const parsed = reply.safeParse(body);
  if (!parsed.success)
    throw new Error(`${key} broke its contract\n${z.prettifyError(parsed.error)}`);
  deepStrictEqual(body, JSON.parse(JSON.stringify(parsed.data)));
}

/** Calls a running server over HTTP, as a guest or with a session token. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  as(token: string) {
    return new Client(this.url, token);
  }

  /** The raw response, for files, pages and redirects. */
  send(key: string, { params = {}, query = {}, headers, body }: Input = {}) {
    const [method, pattern = ''] = key.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? ''));
    const address = new URL(`/api${path}`, this.url);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) address.searchParams.set(name, String(value));
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(address, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** The status and body, whatever the status. */
  async attempt<Key extends RouteKey>(key: Key, input?: Input): Promise<Outcome<Key>> {
    const response = await this.send(key, input);
    const body = (await response.json()) as Outcome<Key>['body'];
    if (response.ok) checkAgainstContract(key, body);
    return { status: response.status, body };
  }

  /** The body of a call that must succeed. */
  async call<Key extends RouteKey>(key: Key, input?: Input): Promise<ReplyOf<Key>> {
    const { status, body } = await this.attempt(key, input);
    if (status === 200) return body;
    const failure = new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
    throw Object.assign(failure, { status, code: body.code });
  }

  /** The status and error of a call that must be refused. */
  async refusal(key: RouteKey, input?: Input): Promise<Refusal> {
    const { status, body } = await this.attempt(key, input);
    if (status < 400) throw new Error(`${key} was not refused: ${JSON.stringify(body)}`);
    return { ...(body as Refusal), status };
  }

  /** Moves the sandbox's clock and runs the deadlines that fall due. */
  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    const advanceSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    return this.call('POST /sandbox/clock', { body: { advanceSeconds } });
  }

  async now() {
    return new Date((await this.call('GET /health')).now);
  }
}
