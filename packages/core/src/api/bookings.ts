import type { Contract } from './route';

export const bookingsContract = {} satisfies Contract;
