import type { Contract } from './route';

export const uploadsContract = {} satisfies Contract;
