import cityNames from '../../../src/assets/places/cityNames.json';
import {readCities} from '../../../src/model/location/cityTable';
import {
  getCountryName,
  getPlaceNames,
} from '../../../src/model/location/placeNames';

describe('getPlaceNames', () => {
  it.each([
    ['en', {city: 'Lahore', country: 'Pakistan'}],
    ['ur', {city: 'لاہور', country: 'پاکستان'}],
    ['ar', {city: 'لاهور', country: 'باكستان'}],
  ] as const)('names the city and country in %s', (language, expectedNames) => {
    const place = {city: 'Lahore', country: 'Pakistan', countryCode: 'PK'};

    expect(getPlaceNames(place, language)).toEqual(expectedNames);
  });

  it('keeps the Latin name of a city without a translation', () => {
    const place = {city: 'Tromsø', country: 'Norway', countryCode: 'NO'};

    expect(getPlaceNames(place, 'ar')).toEqual({
      city: 'Tromsø',
      country: 'النرويج',
    });
  });

  it('does not translate a city of the same name in another country', () => {
    const place = {
      city: 'Alexandria',
      country: 'United States',
      countryCode: 'US',
    };

    expect(getPlaceNames(place, 'ar').city).toBe('Alexandria');
  });

  it('shows no country when none is stored', () => {
    const place = {city: 'Jerusalem', country: null, countryCode: 'IL'};

    expect(getPlaceNames(place, 'ar')).toEqual({city: 'القدس', country: null});
  });

  it('shows no city when none is stored', () => {
    const place = {city: null, country: 'Fiji', countryCode: 'FJ'};

    expect(getPlaceNames(place, 'ar')).toEqual({city: null, country: 'فيجي'});
  });

  it.each(['ZZ', null])(
    'shows the stored country for the code %s',
    countryCode => {
      const place = {city: null, country: 'Hejaz', countryCode};

      expect(getPlaceNames(place, 'ur').country).toBe('Hejaz');
    },
  );
});

describe('the name tables', () => {
  it('translate only cities that are in the city table', () => {
    const cityKeys = new Set(
      readCities(-90, 90).map(city => `${city.countryCode}/${city.name}`),
    );

    expect(Object.keys(cityNames).filter(key => !cityKeys.has(key))).toEqual(
      [],
    );
  });

  it('name the country of every city', () => {
    const citiesWithoutCountryName = readCities(-90, 90).filter(
      city => getCountryName(city.countryCode, 'en') === null,
    );

    expect(citiesWithoutCountryName).toEqual([]);
  });
});
