import type { Contract } from './route';

export const sellersContract = {} satisfies Contract;
