import type { Contract } from './route';

export const ordersContract = {} satisfies Contract;
