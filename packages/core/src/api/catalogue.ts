import type { Contract } from './route';

export const catalogueContract = {} satisfies Contract;
