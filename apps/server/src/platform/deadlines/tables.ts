import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns';

export const deadlines = pgTable(
  'deadlines',
  {
    kind: text().notNull(),
    subjectId: uuid().notNull(),
    dueAt: column.instant().notNull(),
    failures: integer().notNull().default(0),
    /** Set while a server runs the deadline; rescheduling clears it. */
    claim: uuid(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.subjectId] }), index().on(table.dueAt)],
);
