// Runs the product's command from a checkout, after installing and building whatever is missing.
await import('./install.mjs');
await import('./build-server.mjs');

const servesNoPages = ['make-operator', 'audit-ledgers', '--help'].includes(process.argv[2]);
if (!servesNoPages) await import('./build-web.mjs');

await import('../apps/server/dist/bundle/main.js');
