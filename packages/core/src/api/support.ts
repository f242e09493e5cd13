import type { Contract } from './route';

export const supportContract = {} satisfies Contract;
