import type { Contract } from './route';

export const refundsContract = {} satisfies Contract;
