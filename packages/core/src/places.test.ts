import { describe, expect, it } from 'vitest';
import { countryAt, isInCountry } from './borders';
import { canonicalCity, cities, cityName, findCity } from './cities';
import { countryCodes } from './countries';
import { deliversTo, distanceKm, etaMinutes } from './distance';

const [amman] = cities.JO;

describe('cities', () => {
  it.each([
    [' amman ', 'Amman'],
    ['عمّان', 'Amman'],
    ['عمان', 'Amman'],
    ['القاهره', 'Cairo'],
    ['اسكندرية', 'Alexandria'],
    ['Al-Karak', 'Karak'],
    ['SETIF', 'Sétif'],
    ['Alger', 'Algiers'],
    ['Deir   Alla', 'Deir Alla'],
  ])('stores %s as %s', (typed, stored) => {
    expect(canonicalCity(typed)).toBe(stored);
  });

  it('names a stored city in either language', () => {
    expect(cityName('Oran', 'ar')).toBe('وهران');
    expect(cityName('Deir Alla', 'ar')).toBe('Deir Alla');
  });

  it.each(countryCodes)('gives each city of %s its own names, inside the country', (country) => {
    for (const city of cities[country]) {
      expect([findCity(city.name.en), findCity(city.name.ar)]).toEqual([city, city]);
      expect(isInCountry(city, country), city.name.en).toBe(true);
    }
  });
});

describe('borders', () => {
  it.each([
    ['Damascus', 33.51, 36.29],
    ['Tabuk', 28.38, 36.57],
    ['Tunis', 36.8, 10.18],
    ['the Gulf of Guinea', 0, 0],
  ])('leaves out %s', (_place, lat, lng) => {
    expect(countryAt({ lat, lng })).toBeUndefined();
  });
});

describe('distance', () => {
  const north = (km: number) => ({ lat: amman.lat + km / 111.195, lng: amman.lng });

  it('measures Amman to Cairo', () => {
    expect(distanceKm(amman, cities.EG[0])).toBeCloseTo(493.5, -1);
  });

  it('expects a courier at 25 km/h', () => {
    expect([0, 4.99, 5.1].map((km) => etaMinutes(amman, north(km)))).toEqual([0, 12, 13]);
  });

  it('keeps to a delivery radius, if there is one', () => {
    expect(deliversTo({ ...amman, deliveryRadiusKm: 5 }, north(4.9))).toBe(true);
    expect(deliversTo({ ...amman, deliveryRadiusKm: 5 }, north(5.1))).toBe(false);
    expect(deliversTo({ ...amman, deliveryRadiusKm: null }, north(300))).toBe(true);
  });
});
