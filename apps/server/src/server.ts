import { catalogue } from './areas/catalogue';
import { loyalty } from './areas/loyalty';
import { ordering } from './areas/ordering';
import { people } from './areas/people';
import { scheduling } from './areas/scheduling';
import { authenticate } from './modules/accounts';
import type { Context } from './platform/context';
import { DeadlineRunner } from './platform/deadlines/runner';
import { createApp, type HttpOptions } from './platform/http/create-app';
import type { ListenAddress } from './platform/http/listen';
import type { Route } from './platform/http/route';
import type { SocketChannel } from './platform/live/socket-channel';
import { repeat } from './platform/repeat';

const areas = [people, catalogue, ordering, loyalty, scheduling];

/** How often each server looks for deadlines that have fallen due. */
export const deadlinePollMs = 1_000;

export interface RunningServer {
  url: string;
  context: Context;
  /** Stops taking requests, lets those under way finish, and closes the database. */
  stop(): Promise<void>;
}

export interface ServeOptions extends HttpOptions, ListenAddress {
  extraRoutes?: Route[];
}

export function deadlineRunner(context: Context): DeadlineRunner {
  return new DeadlineRunner(
    context,
    areas.flatMap((area) => area.deadlines),
  );
}

/** Serves the API, the live connection and the web app, the same way in both modes. */
export async function serve(
  context: Context & { live: SocketChannel },
  { host, port, extraRoutes = [], ...http }: ServeOptions,
): Promise<{ url: string; drain(): Promise<void> }> {
  const routes = [...areas.flatMap((area) => area.routes), ...extraRoutes];
  const app = await createApp(context, authenticate, routes, http);
  context.live.listen(app.server, (token) => authenticate(context, token));
  app.addHook('preClose', () => context.live.close());
  const url = await app.listen({ host, port });
  const choreStops = areas
    .flatMap((area) => area.chores ?? [])
    .map(({ everyMs, run }) => repeat(everyMs, () => run(context), context.log));
  return {
    url,
    drain: async () => void (await Promise.all([app.close(), ...choreStops.map((stop) => stop())])),
  };
}
