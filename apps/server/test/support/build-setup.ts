/** Some tests run the built server as a process of its own. */
export default async function setUp() {
  await import('../../../../scripts/build-server.mjs');
}
