import type { ErrorTable } from './definition';

export const catalogueErrors = {
  out_of_stock: {
    status: 409,
    ar: 'الكمية المطلوبة لم تعد متوفرة',
    en: 'That quantity is no longer in stock',
  },
} as const satisfies ErrorTable;
