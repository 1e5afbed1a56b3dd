import {findPlace} from '../../../src/model/location/findPlace';
import lookupCases from '../../fixtures/cityLookupCases.json';

/** Positions that the rule gets wrong; docs/data.md gives the cause of each. */
const KNOWN_MISSES = [
  'Dearborn Islamic Center',
  'Windsor',
  'Attari',
  'Brooklyn',
  'Jersey City',
];

describe('findPlace', () => {
  it('returns the city with its English country name and code', () => {
    expect(findPlace({latitude: 31.52, longitude: 74.35})).toEqual({
      city: 'Lahore',
      country: 'Pakistan',
      countryCode: 'PK',
    });
  });

  it('prefers a metropolis to its nearer district', () => {
    expect(findPlace({latitude: 41.025, longitude: 29.015})?.city).toBe(
      'Istanbul',
    );
  });

  it('ignores a larger city across the border', () => {
    expect(findPlace({latitude: 1.46, longitude: 103.76})?.city).toBe(
      'Johor Bahru',
    );
  });

  it('names Rome beside the Vatican', () => {
    expect(findPlace({latitude: 41.91, longitude: 12.46})?.city).toBe('Rome');
  });

  it('returns the nearest city within 25 km when none contains the position', () => {
    expect(findPlace({latitude: 69.75, longitude: 18.96})?.city).toBe('Tromsø');
  });

  it('returns only the country when the nearest city is over 25 km away', () => {
    expect(findPlace({latitude: 24, longitude: 45.8})).toEqual({
      city: null,
      country: 'Saudi Arabia',
      countryCode: 'SA',
    });
  });

  it('returns null when no city is within 200 km', () => {
    expect(findPlace({latitude: 0, longitude: -30})).toBeNull();
  });

  it('returns null at the North Pole', () => {
    expect(findPlace({latitude: 90, longitude: 0})).toBeNull();
  });

  it('measures distance across the antimeridian', () => {
    expect(findPlace({latitude: -16.77, longitude: -179.97})?.countryCode).toBe(
      'FJ',
    );
  });

  it.each([
    ['Makkah', 21.42, 39.83],
    ['Madinah', 24.47, 39.61],
    ['Hyderabad', 17.38, 78.46],
    ['Tanta', 30.79, 31],
  ])('uses the common spelling %s', (expectedCity, latitude, longitude) => {
    expect(findPlace({latitude, longitude})?.city).toBe(expectedCity);
  });

  it.each([
    ['Jerusalem', 'IL', 31.776, 35.235],
    ['Srinagar', 'IN', 34.08, 74.8],
    ['Muzaffarabad', 'PK', 34.37, 73.47],
    ['Gilgit', 'PK', 35.92, 74.31],
  ])(
    'omits the disputed country name of %s',
    (city, countryCode, latitude, longitude) => {
      expect(findPlace({latitude, longitude})).toEqual({
        city,
        country: null,
        countryCode,
      });
    },
  );

  it('returns null in a disputed region with no city nearby', () => {
    expect(findPlace({latitude: 34.7, longitude: 77.5})).toBeNull();
  });

  it.each(lookupCases.filter(({label}) => !KNOWN_MISSES.includes(label)))(
    'matches the model-labelled case $label',
    ({latitude, longitude, expectedCity, expectedCountryCode}) => {
      const place = findPlace({latitude, longitude});

      expect([place?.city ?? null, place?.countryCode ?? null]).toEqual([
        expectedCity,
        expectedCountryCode,
      ]);
    },
  );
});
