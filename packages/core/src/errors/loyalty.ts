import type { ErrorTable } from './definition';

export const loyaltyErrors = {} as const satisfies ErrorTable;
