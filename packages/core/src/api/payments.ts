import type { Contract } from './route';

export const paymentsContract = {} satisfies Contract;
