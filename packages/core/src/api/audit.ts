import type { Contract } from './route';

export const auditContract = {} satisfies Contract;
