// The architecture's import rules. ESLint keeps only the last `no-restricted-imports` that
// matches a file, so each block lists every pattern that applies to its files.

// A module may import only those before it, which keeps the modules free of cycles.
const moduleOrder = [
  'audit',
  'uploads',
  'accounts',
  'sellers',
  'geo',
  'catalogue',
  'listings',
  'bookings',
  'events',
  'orders',
  'points',
  'wallet',
  'payments',
  'refunds',
  'reviews',
  'tracking',
  'support',
];

const server = 'apps/server/src';

const restrict = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const noApps = {
  regex: '^@city-market/(mobile|server)|^@/|/apps/',
  message: 'Core is shared by both apps, so it imports neither.',
};
const noServer = {
  regex: '^@city-market/server|/server/src/',
  message: 'The app reaches the server over HTTP only.',
};
const contractTypesOnly = {
  regex: '^@city-market/core/api/',
  allowTypeImports: true,
  message: 'Import only types from the contract: its values would put zod in the bundle.',
};
const noAxios = { regex: '^axios($|/)', message: 'Only services/ makes HTTP requests.' };
const noSandbox = {
  regex: '^\\.[./]*/sandbox($|/)',
  message: 'Only main.ts imports the sandbox, so that live mode cannot reach it.',
};
const noFlows = {
  regex: '^\\.[./]*/flows($|/)',
  message: 'Flows build on modules and the platform, never the reverse.',
};
const noModules = {
  regex: '^\\.[./]*/modules($|/)',
  message: 'Modules build on the platform, never the reverse.',
};
const throughIndex = {
  regex: '^\\.[./]*/modules/[^/]+/',
  message: 'Reach a module through its index.',
};

const anyModuleOf = (names) => `^(\\.\\./)+(modules/)?(${names.join('|')})`;

function moduleRules(name, position) {
  const others = moduleOrder.filter((other) => other !== name);
  const later = moduleOrder.slice(position + 1);
  const inside = { ...throughIndex, regex: `${anyModuleOf(others)}/` };
  const onlyEarlier = {
    regex: `${anyModuleOf(later)}$`,
    message: `${name} may import only earlier modules. What spans modules is a flow.`,
  };
  const shared = [noSandbox, noFlows, onlyEarlier];
  // Foreign keys point in both directions of the order.
  const insideButTables = { ...inside, regex: `${inside.regex}(?!tables$)` };

  return [
    restrict([`${server}/modules/${name}/**/*.ts`], [...shared, inside]),
    restrict([`${server}/modules/${name}/tables.ts`], [...shared, insideButTables]),
  ];
}

export const boundaries = [
  restrict(['packages/core/**/*.ts'], [noApps]),
  restrict(['apps/mobile/**/*.{ts,tsx}'], [noServer, contractTypesOnly, noAxios]),
  restrict(['apps/mobile/{services,tests}/**/*.{ts,tsx}'], [noServer, contractTypesOnly]),
  restrict([`${server}/**/*.ts`], [throughIndex, noSandbox]),
  restrict([`${server}/main.ts`, `${server}/sandbox/**/*.ts`], [throughIndex]),
  restrict([`${server}/platform/**/*.ts`], [noSandbox, noFlows, noModules]),
  ...moduleOrder.flatMap(moduleRules),
];
