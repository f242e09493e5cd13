import type { ErrorTable } from './definition';

export const catalogueErrors = {} as const satisfies ErrorTable;
