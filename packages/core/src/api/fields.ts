import { z } from 'zod';
import { countryCodes, currencyCodes } from '../countries';
import type { FieldProblem } from '../field-problems';
import { languages } from '../language';
import { limits } from '../limits';

/** Names a failed check, so that the server can word it in the caller's language. */
export function problem(name: FieldProblem, path?: string[]): { error: string; path?: string[] } {
  return { error: name, path };
}

// PostgreSQL cannot store NUL, and a lone surrogate is not valid UTF-8.
const unstorable = /[\0\p{Surrogate}]/u;

/** Trimmed text that may be empty. */
export function optionalText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !unstorable.test(value), problem('bad_characters'));
}

export function text(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, problem('required'));
}

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const country = z.enum(countryCodes);
export const currency = z.enum(currencyCodes);
export const language = z.enum(languages);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const amountMinor = z.int().min(0).max(limits.priceMinor);
export const priceMinor = z.int().min(1, problem('not_positive')).max(limits.priceMinor);

export const instant = z.codec(
  z.iso.datetime({ offset: true }),
  z.date().min(0).max(Date.UTC(2200, 0)),
  { decode: (iso) => new Date(iso), encode: (date) => date.toISOString() },
);

/** The reply of a route that has nothing to say. */
export const nothing = z.object({});

/** Guests name their country; a signed-in user's own country wins. */
export const countryQuery = z.object({ country: country.optional() });

export const pageQuery = z.object({
  cursor: optionalText(500).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.pageSize)
    .default(limits.defaultPageSize),
});

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
