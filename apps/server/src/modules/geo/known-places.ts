import { canonicalCity, cities, cityName } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import { distanceKm, nearest, type Point } from '@city-market/core/distance';
import type { Language } from '@city-market/core/language';
import { districts } from './districts';
import gazetteer from './towns.json';

export interface Description {
  line: string;
  /** In its stored form: see `canonicalCity`. */
  city: string;
}

const districtReachKm = 4;
const cityCentreKm = 6;
const cityReachKm = 20;

function nearestWithin<Place extends Point>(
  places: readonly Place[],
  point: Point,
  reachKm: number,
): Place | undefined {
  const place = nearest(places, point);
  return place && distanceKm(place, point) <= reachKm ? place : undefined;
}

/** Names the nearest district, city or town. Small towns are known only by their Latin names. */
export function nearestKnownPlace(
  point: Point,
  country: CountryCode,
  language: Language,
): Description {
  const district = nearestWithin(districts, point, districtReachKm);
  if (district) return { line: district.name[language], city: district.city };

  const centre = nearestWithin(cities[country], point, cityCentreKm);
  if (centre) return { line: centre.name[language], city: centre.name.en };

  const towns = gazetteer.towns.filter((town) => town.country === country);
  const town = nearest(towns, point)?.name ?? cities[country][0].name.en;
  const city = nearestWithin(cities[country], point, cityReachKm);
  return { line: cityName(town, language), city: city?.name.en ?? canonicalCity(town) };
}
