import type { Point } from '@city-market/core/distance';
import type { Language } from '@city-market/core/language';
import { z } from 'zod';

const timeoutMs = 4_000;

const part = z.string().optional();
// A point with no match is answered with an `error` key and no address.
const answer = z.object({
  address: z
    .object({ house_number: part, road: part, suburb: part, village: part, town: part, city: part })
    .optional(),
});

/** What a Nominatim server knows of a point. Either part may be missing. */
export async function askNominatim(
  baseUrl: string,
  { lat, lng }: Point,
  language: Language,
): Promise<{ line?: string; city?: string }> {
  const query = new URLSearchParams({
    format: 'jsonv2',
    lat: String(lat),
    lon: String(lng),
    zoom: '18',
    'accept-language': language,
  });
  const response = await fetch(`${baseUrl.replace(/\/$/, '')}/reverse?${query.toString()}`, {
    headers: { 'user-agent': 'City Market' },
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`Nominatim answered ${response.status}`);

  const { address = {} } = answer.parse(await response.json());
  const street = address.road && [address.house_number, address.road].filter(Boolean).join(' ');
  const line = [street, address.suburb].filter(Boolean).join(language === 'ar' ? '، ' : ', ');
  return { line: line || undefined, city: address.city ?? address.town ?? address.village };
}
