import type { Contract } from './route';

export const accountsContract = {} satisfies Contract;
