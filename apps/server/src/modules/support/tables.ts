import { threadStatuses } from '@city-market/core/api/support';
import { languages } from '@city-market/core/language';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const supportThreads = pgTable(
  'support_threads',
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lang: text({ enum: languages }).notNull(),
    status: text({ enum: threadStatuses }).notNull(),
    orderId: uuid(),
    orderReference: text(),
    preview: text().notNull(),
    lastFromOperator: boolean().notNull(),
    lastMessageAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.lastMessageAt, table.id),
    index().on(table.status, table.lastMessageAt, table.id),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: column.id(),
    threadId: uuid()
      .notNull()
      .references(() => supportThreads.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    fromOperator: boolean().notNull(),
    body: text().notNull(),
    at: column.instant().notNull(),
  },
  (table) => [index().on(table.threadId, table.at, table.id)],
);

export type ThreadRow = typeof supportThreads.$inferSelect;
export type MessageRow = typeof supportMessages.$inferSelect;
