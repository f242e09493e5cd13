import type { Contract } from './route';

export const sandboxContract = {} satisfies Contract;
