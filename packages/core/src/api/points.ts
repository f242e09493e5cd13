import type { Contract } from './route';

export const pointsContract = {} satisfies Contract;
