import type { Contract } from './route';

export const eventsContract = {} satisfies Contract;
