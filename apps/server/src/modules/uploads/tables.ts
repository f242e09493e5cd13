import { uploadPurposes } from '@city-market/core/api/uploads';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const uploads = pgTable(
  'uploads',
  {
    path: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: uploadPurposes }).notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.ownerId, table.createdAt)],
);
