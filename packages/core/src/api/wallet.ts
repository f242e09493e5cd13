import type { Contract } from './route';

export const walletContract = {} satisfies Contract;
