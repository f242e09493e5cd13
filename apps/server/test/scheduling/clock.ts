import type { TestServer } from '../support/server';

export async function advanceTo(server: TestServer, time: string) {
  const seconds = Math.ceil((Date.parse(time) - (await server.now()).getTime()) / 1000);
  await server.advance({ seconds });
}
