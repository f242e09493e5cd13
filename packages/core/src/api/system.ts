import { z } from 'zod';
import { countryCodes } from '../countries';
import { instant } from './fields';
import type { Contract, Wire } from './route';

const serverSettings = z.object({
  mode: z.enum(['sandbox', 'live']),
  signInChannels: z.array(z.enum(['phone', 'email'])),
  cardCountries: z.array(z.enum(countryCodes)),
  /** A public Mapbox token. Without one the app draws a plain map with markers. */
  mapboxToken: z.string().nullable(),
});
export type ServerSettings = Wire<typeof serverSettings>;

export const systemContract = {
  'GET /health': {
    access: 'public',
    summary: 'Answers once the server is up, with its time',
    reply: z.object({ now: instant }),
  },
  'GET /ready': {
    access: 'public',
    summary: 'Answers 200 while the database is reachable, and 503 otherwise',
    reply: z.object({ now: instant }),
  },
  'GET /settings': {
    access: 'public',
    summary: 'What this server is set up to offer',
    reply: serverSettings,
  },
  'GET /openapi.json': { access: 'public', summary: 'This document' },
} satisfies Contract;
