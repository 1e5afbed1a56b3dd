import maxBy from 'lodash-es/maxBy';
import minBy from 'lodash-es/minBy';
import {type City, readCities} from './cityTable';
import type {Coordinates} from './coordinates';
import {calculateDistanceKm, KM_PER_LATITUDE_DEGREE} from './distance';
import {getCountryName, type PlaceNames} from './placeNames';

/** The Latin and English names that Settings stores. At least one is not null. */
export interface Place extends PlaceNames {
  countryCode: string;
}

interface NearbyCity extends City {
  distanceKm: number;
}

const MIN_CITY_RADIUS_KM = 3;
const RADIUS_KM_AT_ONE_THOUSAND_PEOPLE = 0.3;
const METROPOLIS_POPULATION_RATIO = 4;
const MAX_CITY_DISTANCE_KM = 25;
const MAX_COUNTRY_DISTANCE_KM = 200;

function findNearbyCities(coordinates: Coordinates): NearbyCity[] {
  const latitudeMargin = MAX_COUNTRY_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;
  return readCities(
    coordinates.latitude - latitudeMargin,
    coordinates.latitude + latitudeMargin,
  ).flatMap(city => {
    const distanceKm = calculateDistanceKm(coordinates, city);
    return distanceKm <= MAX_COUNTRY_DISTANCE_KM ? [{...city, distanceKm}] : [];
  });
}

/** Distance in units of the city's estimated radius: at most 1 inside the city. */
function calculateRelativeDistance(city: NearbyCity): number {
  const radiusKm = Math.max(
    MIN_CITY_RADIUS_KM,
    RADIUS_KM_AT_ONE_THOUSAND_PEOPLE * Math.sqrt(city.populationInThousands),
  );
  return city.distanceKm / radiusKm;
}

/**
 * The nearest entry is often a district of a metropolis, so distances are
 * weighted by population and a much larger containing city takes precedence.
 */
function findContainingCity(cities: NearbyCity[]): NearbyCity | null {
  const candidates = cities.filter(
    city => calculateRelativeDistance(city) <= 1,
  );
  const closestCity = minBy(candidates, calculateRelativeDistance);
  const largestCity = maxBy(candidates, city => city.populationInThousands);
  if (!closestCity || !largestCity) {
    return null;
  }
  const isMetropolis =
    largestCity.populationInThousands >=
    METROPOLIS_POPULATION_RATIO * closestCity.populationInThousands;
  return isMetropolis ? largestCity : closestCity;
}

function createPlace({name, countryCode, isCountryDisputed}: City): Place {
  return {
    city: name,
    country: isCountryDisputed ? null : getCountryName(countryCode, 'en'),
    countryCode,
  };
}

/** Returns the city at `coordinates`, else only the country, else null. */
export function findPlace(coordinates: Coordinates): Place | null {
  const nearbyCities = findNearbyCities(coordinates);
  const nearestCity = minBy(nearbyCities, city => city.distanceKm);
  if (!nearestCity) {
    return null;
  }

  // A large city's radius can cross a border, as Singapore's covers Johor Bahru.
  const containingCity = findContainingCity(
    nearbyCities.filter(city => city.countryCode === nearestCity.countryCode),
  );
  if (containingCity) {
    return createPlace(containingCity);
  }
  if (nearestCity.distanceKm <= MAX_CITY_DISTANCE_KM) {
    return createPlace(nearestCity);
  }
  return nearestCity.isCountryDisputed
    ? null
    : {...createPlace(nearestCity), city: null};
}
