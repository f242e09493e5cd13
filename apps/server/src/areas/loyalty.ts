import type { Area } from '../platform/area';

export const loyalty: Area = { routes: [], deadlines: [] };
