import type { Area } from '../platform/area';

export const people: Area = { routes: [], deadlines: [] };
