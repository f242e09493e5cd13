import type { PointsHolder, ProgrammeFigures } from '@city-market/core/api/points';
import { countryCodes } from '@city-market/core/countries';
import { parseEmail } from '@city-market/core/email';
import { cleanTyped } from '@city-market/core/parsed';
import { parsePhone } from '@city-market/core/phone';
import { pointsStanding, pointsValueMinor } from '@city-market/core/points';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { users } from '../accounts';
import { orders } from '../orders';
import { pointsByCountry } from './statement';
import { pointsBalances } from './tables';

/** Summed from the balances on demand: a running total would make every checkout wait on one row. */
export async function programmeFigures(db: Database): Promise<ProgrammeFigures[]> {
  const { earned, spent } = pointsBalances;
  const rows = await db
    .select({
      country: pointsBalances.country,
      holders: sql`count(*) filter (where ${earned} > ${spent})`.mapWith(Number),
      issued: sql`sum(${earned})`.mapWith(Number),
      spent: sql`sum(${spent})`.mapWith(Number),
      outstanding: sql`sum(greatest(${earned} - ${spent}, 0))`.mapWith(Number),
      owed: sql`sum(greatest(${spent} - ${earned}, 0))`.mapWith(Number),
    })
    .from(pointsBalances)
    .groupBy(pointsBalances.country);

  return countryCodes.map((country) => {
    const row = rows.find((figures) => figures.country === country);
    const valued = (points = 0): ProgrammeFigures['issued'] => ({
      points,
      valueMinor: pointsValueMinor(points, country),
    });
    return {
      country,
      holders: row?.holders ?? 0,
      issued: valued(row?.issued),
      spent: valued(row?.spent),
      outstanding: valued(row?.outstanding),
      owed: valued(row?.owed),
    };
  });
}

/** A local number may belong to any of the countries, so each gets its reading. */
function matching(db: Database, typed: string): SQL {
  const email = parseEmail(typed);
  if (email.ok) return eq(users.email, email.value);
  const phones = countryCodes
    .map((country) => parsePhone(typed, country))
    .flatMap((phone) => (phone.ok ? [phone.value] : []));
  if (phones.length > 0) return inArray(users.phone, phones);
  const reference = cleanTyped(typed).toUpperCase();
  const buyer = db
    .select({ id: orders.shopperId })
    .from(orders)
    .where(eq(orders.reference, reference));
  return inArray(users.id, buyer);
}

export async function findHolders(db: Database, typed: string): Promise<PointsHolder[]> {
  const people = await db.select().from(users).where(matching(db, typed));
  return Promise.all(
    people.map(async ({ id, name, phone, email, country }) => {
      const held = (await pointsByCountry(db, id)).find((row) => row.country === country);
      const standing = pointsStanding(held ? held.earned - held.spent : 0);
      return { id, name, phone, email, country, ...standing };
    }),
  );
}
