import { countryCodes } from '@city-market/core/countries';
import { categoryIds, conditionIds } from '@city-market/core/taxonomy';
import { expect, it, onTestFinished } from 'vitest';
import { auditLedgers } from '../../src/flows/audit-ledgers';
import { fillDemo } from '../../src/sandbox/demo/fill';
import { startServer } from '../support/server';

it('fills each demo city with a whole market whose books balance', async () => {
  const server = await startServer({ fill: fillDemo });
  onTestFinished(() => server.stop());

  for (const country of countryCodes) {
    const query = { country };
    const { total, facets } = await server.call('GET /products', { query });
    expect(total).toBeGreaterThanOrEqual(150);
    expect(Object.keys(facets?.category ?? {}).sort()).toEqual([...categoryIds].sort());
    expect(Object.keys(facets?.condition ?? {}).sort()).toEqual([...conditionIds].sort());
    expect(facets?.onSale).toBeGreaterThan(0);
    expect((await server.call('GET /services', { query })).items).not.toEqual([]);
    expect((await server.call('GET /events', { query })).items).not.toEqual([]);
  }
  const { items: accounts } = await server.call('GET /sandbox/accounts');
  expect(new Set(accounts.map(({ role }) => role))).toEqual(
    new Set(['shopper', 'seller', 'operator']),
  );
  expect(await auditLedgers(server.context.db)).toEqual([]);
}, 300_000);
