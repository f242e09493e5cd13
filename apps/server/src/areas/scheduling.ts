import type { Area } from '../platform/area';

export const scheduling: Area = { routes: [], deadlines: [] };
