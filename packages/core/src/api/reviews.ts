import type { Contract } from './route';

export const reviewsContract = {} satisfies Contract;
