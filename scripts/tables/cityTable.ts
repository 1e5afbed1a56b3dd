import groupBy from 'lodash-es/groupBy';
import {type GeoNamesRecord, readGeoNamesRecords} from './geoNames';
import {writeJsonAsset} from './jsonFiles';
import {getLatinCityName} from './latinCityName';

const MIN_POPULATION = 15_000;
const CAPITAL_FEATURE_CODE = 'PPLC';

/** City districts, and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLCH', 'PPLQ', 'PPLW'];

/** Vatican City is smaller than the minimum city radius and would capture part of Rome. */
const EXCLUDED_COUNTRY_CODE = 'VA';

const DISPUTED_REGION_CODES = [
  'IL.WE', // West Bank entries that GeoNames files under Israel
  'IN.12', // Jammu and Kashmir
  'IN.41', // Ladakh
  'PK.06', // Azad Kashmir
  'PK.07', // Gilgit-Baltistan
];

function isCountryDisputed(record: GeoNamesRecord): boolean {
  const {name, countryCode, admin1Code} = record;
  return (
    DISPUTED_REGION_CODES.includes(`${countryCode}.${admin1Code}`) ||
    (countryCode === 'IL' && name === 'Jerusalem')
  );
}

function isIncluded(record: GeoNamesRecord): boolean {
  if (
    EXCLUDED_FEATURE_CODES.includes(record.featureCode) ||
    record.countryCode === EXCLUDED_COUNTRY_CODE
  ) {
    return false;
  }
  return (
    record.population >= MIN_POPULATION ||
    record.featureCode === CAPITAL_FEATURE_CODE ||
    // Without its small towns, Gilgit-Baltistan resolves across the Line of Control.
    isCountryDisputed(record)
  );
}

function getLatitudeBand(record: GeoNamesRecord): number {
  return Math.floor(record.latitude);
}

function formatGroupHeader(record: GeoNamesRecord): string {
  return [
    getLatitudeBand(record),
    record.countryCode,
    Number(isCountryDisputed(record)),
  ].join('|');
}

function formatCityRow(record: GeoNamesRecord): string {
  return [
    getLatinCityName(record.name, record.countryCode),
    Math.round((record.latitude - getLatitudeBand(record)) * 100),
    Math.round(record.longitude * 100),
    Math.round(record.population / 1000),
  ].join('|');
}

/** Writes the format that src/model/location/cityTable.ts documents and parses. */
export function writeCityTable(citiesPackageDirectory: string): void {
  const records = readGeoNamesRecords(citiesPackageDirectory).filter(
    isIncluded,
  );
  const lines = Object.entries(groupBy(records, formatGroupHeader)).map(
    ([header, group]) => [header, ...group.map(formatCityRow)].join(';'),
  );
  writeJsonAsset('places/cities.json', JSON.stringify(lines.join('\n')));
}
