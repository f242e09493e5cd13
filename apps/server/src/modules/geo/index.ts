import { countryAt } from '@city-market/core/borders';
import { findCity } from '@city-market/core/cities';
import { invalidFields } from '../../platform/http/api-error';
import { route, type Route } from '../../platform/http/route';
import { nearestKnownPlace } from './known-places';
import { askNominatim } from './nominatim';

export const geoRoutes: Route[] = [
  route('GET /geo/reverse', async ({ context, viewer, query: point, request }) => {
    const country = countryAt(point, viewer?.country);
    if (!country) throw invalidFields({ lat: 'outside_country' });
    const language = request.headers['accept-language']?.startsWith('ar') ? 'ar' : 'en';
    const known = { ...nearestKnownPlace(point, country, language), country };
    if (!context.settings.nominatimUrl) return known;

    try {
      const { line, city } = await askNominatim(context.settings.nominatimUrl, point, language);
      const offeredCity = findCity(city ?? '') ?? findCity(known.city);
      return {
        country,
        line: line ?? known.line,
        city: offeredCity?.name.en ?? city ?? known.city,
      };
    } catch (error) {
      context.log.warn({ cause: String(error) }, 'Nominatim failed; gave the nearest known place');
      return known;
    }
  }),
];
