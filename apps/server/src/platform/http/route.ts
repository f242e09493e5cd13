import type { RouteKey, RoutePart, Routes } from '@city-market/core/api/contract';
import type { Held } from '@city-market/core/api/route';
import type { CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { invalidFields } from './api-error';

/** The signed-in person behind a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: 'shopper' | 'seller' | 'operator';
  country: CountryCode;
  lang: Language;
  /** Their business, from the moment they apply. */
  sellerId: string | null;
}

export type Authenticate = (context: Context, token: string) => Promise<Viewer | null>;

interface ViewerByAccess {
  public: Viewer | null;
  user: Viewer;
  seller: Viewer & { sellerId: string };
  operator: Viewer;
}

export type Call<Key extends RouteKey> = {
  [Part in keyof Routes[Key] & RoutePart]: Held<Routes[Key][Part]>;
} & {
  context: Context;
  viewer: ViewerByAccess[Routes[Key]['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<Key extends RouteKey> = Routes[Key] extends { reply: infer Reply }
  ? Held<Reply>
  : unknown;

export interface Route {
  key: RouteKey;
  handle: (call: never) => unknown;
}

/** Serves one entry of the contract. Access is checked and input parsed before `handle` runs. */
export function route<Key extends RouteKey>(
  key: Key,
  handle: (call: Call<Key>) => Answer<Key> | Promise<Answer<Key>>,
): Route {
  return { key, handle };
}

/** The country a request browses: a signed-in user's own, or the one a guest named. */
export function countryOf(viewer: Viewer | null, query: { country?: CountryCode }): CountryCode {
  const country = viewer?.country ?? query.country;
  if (!country) throw invalidFields({ country: 'required' });
  return country;
}

/** The address that links back to this server start with. */
export function originOf(context: Context, request: FastifyRequest): string {
  return context.settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
