import type { ErrorTable } from './definition';

export const orderingErrors = {} as const satisfies ErrorTable;
