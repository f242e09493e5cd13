import AxeBuilder from '@axe-core/playwright';
import type { Language } from '@city-market/core/language';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { Client } from '../../apps/server/test/support/client';
import { storeOnce, watchForTrouble } from './phone';
import { startEmptyServer } from './servers';

export { expect };

export interface AppOptions {
  language: Language;
  /** False starts as a fresh install does, with no choices made. */
  welcomed: boolean;
  /** Starts a server for each test, which costs seconds. Otherwise a worker's tests share one. */
  emptyDatabase: boolean;
}

interface Fixtures {
  /** A guest's client. No other test uses this server at the same time. */
  server: Client;
  /** Signs `person` in on `page`, from its next load. */
  useSession: (person: Client) => Promise<void>;
  /** A page that shares nothing with the others but the server. */
  anotherPhone: (person?: Client) => Promise<Page>;
  setUpPhone: (context: BrowserContext) => Promise<void>;
}

async function signInOn(context: BrowserContext, person: Client, language: Language) {
  // The app follows the language of the account.
  await person.call('PATCH /me', { body: { lang: language } });
  await storeOnce(context, 'session-token', String(person.token));
}

export const test = base.extend<AppOptions & Fixtures, { workerServer: Client }>({
  language: ['en', { option: true }],
  welcomed: [true, { option: true }],

  emptyDatabase: [false, { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const running = await startEmptyServer();
      await provide(new Client(running.url));
      await running.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer, emptyDatabase }, provide) => {
    if (!emptyDatabase) return provide(workerServer);
    const running = await startEmptyServer();
    await provide(new Client(running.url));
    await running.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  setUpPhone: async ({ server, language, welcomed }, provide) => {
    const troubles: string[] = [];
    const preferences = JSON.stringify({ state: { language, welcomed }, version: 0 });
    await provide(async (context) => {
      watchForTrouble(context, server.url, (trouble) => troubles.push(trouble));
      if (welcomed) await storeOnce(context, 'city-market.preferences', preferences);
    });
    expect(troubles).toEqual([]);
  },

  context: async ({ context, setUpPhone }, provide) => {
    await setUpPhone(context);
    await provide(context);
  },

  useSession: ({ context, language }, provide) =>
    provide((person) => signInOn(context, person, language)),

  anotherPhone: async ({ browser, language, setUpPhone }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (person) => {
      const context = await browser.newContext();
      contexts.push(context);
      await setUpPhone(context);
      if (person) await signInOn(context, person, language);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(serious).toEqual([]);
}
