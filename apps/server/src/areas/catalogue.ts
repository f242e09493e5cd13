import { catalogueRoutes, foldListingChanges } from '../modules/catalogue';
import type { Area } from '../platform/area';

export const catalogue: Area = {
  routes: catalogueRoutes,
  deadlines: [],
  chores: [{ everyMs: 1_000, run: ({ db }) => foldListingChanges(db) }],
};
