import type { Area } from '../platform/area';

export const catalogue: Area = { routes: [], deadlines: [] };
