import type { Localised } from '../language';

export interface ErrorDefinition extends Localised {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 502 | 503;
}

export type ErrorTable = Record<string, ErrorDefinition>;
