import { countryCodes, currencyCodes } from '@city-market/core/countries';
import { bigint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Time-ordered, so new rows land at the end of their indexes. */
export function newId(): string {
  return v7();
}

/* eslint-disable @typescript-eslint/explicit-module-boundary-types --
   Drizzle derives each table's row type from the builders' inferred types. */

// Column builders. Names come from the property they are given to, in snake case.
export const column = {
  id: () => uuid().primaryKey().$defaultFn(newId),
  instant: () => timestamp({ withTimezone: true, precision: 3 }),
  /** Minor units or points: whole numbers that can outgrow 32 bits. */
  amount: () => bigint({ mode: 'number' }),
  country: () => text({ enum: countryCodes }),
  currency: () => text({ enum: currencyCodes }),
};
