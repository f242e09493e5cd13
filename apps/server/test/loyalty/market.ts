import { beforeAll } from 'vitest';
import { Market } from '../support/loyalty';
import { useServer } from '../support/server';

/** A server for the file, and a market on it. */
export function useMarket() {
  const server = useServer();
  const market = new Market(server);
  beforeAll(() => market.open());
  return { server, market };
}
