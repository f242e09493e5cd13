import type { ErrorTable } from './definition';

export const schedulingErrors = {} as const satisfies ErrorTable;
