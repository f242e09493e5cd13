import type { CountryCode } from '@city-market/core/countries';
import type { LiveMessage } from '@city-market/core/live';
import type { FastifyBaseLogger } from 'fastify';
import type { CardProvider } from './card-provider';
import type { Database, Transaction } from './database/connection';
import type { FileStore } from './files/file-store';
import type { Messenger } from './messaging/messenger';

export interface Clock {
  now(): Date;
}

/** A user's id, or every operator. */
export type Audience = { userId: string } | 'operators';

export interface LiveChannel {
  send(audience: Audience, message: LiveMessage): void;
  /** Closes the connections of one session, or of every session of a user. */
  disconnect(target: { sessionId: string } | { userId: string }): void;
}

export interface Settings {
  mode: 'sandbox' | 'live';
  /** The address users reach this server at. The sandbox has none, and uses each request's own. */
  publicUrl: string | null;
  /** Keys the hashes of sign-in codes. */
  secret: string;
  mapboxToken: string | null;
  nominatimUrl: string | null;
  /** The email address that signs in as an operator, in the sandbox. */
  operatorEmail: string | null;
}

/** Everything outside the process that the features use. Each mode assembles its own. */
export interface Context {
  settings: Settings;
  db: Database;
  /** Features call this through `transact`. */
  transaction: Transaction;
  clock: Clock;
  files: FileStore;
  messenger: Messenger;
  cardProviders: Partial<Record<CountryCode, CardProvider>>;
  live: LiveChannel;
  log: FastifyBaseLogger;
}
