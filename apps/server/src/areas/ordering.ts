import type { Area } from '../platform/area';

export const ordering: Area = { routes: [], deadlines: [] };
