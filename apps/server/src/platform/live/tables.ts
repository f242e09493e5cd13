import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { column } from '../database/columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Socket.IO's PostgreSQL adapter keeps messages here that are too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: column.instant().defaultNow(),
  payload: bytes(),
});
