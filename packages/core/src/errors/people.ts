import type { ErrorTable } from './definition';

export const peopleErrors = {} as const satisfies ErrorTable;
