import { decisionActions } from '@city-market/core/decisions';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const decisions = pgTable(
  'decisions',
  {
    id: column.id(),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: decisionActions }).notNull(),
    subjectId: uuid().notNull(),
    subjectLabel: text().notNull(),
    note: text(),
    amountMinor: column.amount(),
    currency: column.currency(),
    at: column.instant().notNull(),
  },
  (table) => [index().on(table.at, table.id), index().on(table.subjectId)],
);
