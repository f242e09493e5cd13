import type { Contract } from './route';

export const trackingContract = {} satisfies Contract;
