import { countryCodes } from '@city-market/core/countries';
import { sql } from 'drizzle-orm';
import { openApiDocument } from './openapi';
import { route, type Route } from './route';

const channels = ['phone', 'email'] as const;

/** Adds the routes that describe the server itself. */
export function withSystemRoutes(featureRoutes: Route[]): Route[] {
  let document: string | undefined;
  const routes: Route[] = [
    route('GET /health', ({ context }) => ({ now: context.clock.now() })),
    route('GET /ready', async ({ context }) => {
      await context.db.execute(sql`select 1`);
      return { now: context.clock.now() };
    }),
    route('GET /settings', ({ context: { settings, messenger, cardProviders } }) => ({
      mode: settings.mode,
      signInChannels: channels.filter((channel) => messenger[channel]),
      cardCountries: countryCodes.filter((country) => cardProviders[country]),
      mapboxToken: settings.mapboxToken,
    })),
    route('GET /openapi.json', ({ reply }) => {
      document ??= JSON.stringify(openApiDocument(routes.map(({ key }) => key)));
      return reply.type('application/json').send(document);
    }),
    ...featureRoutes,
  ];
  return routes;
}
