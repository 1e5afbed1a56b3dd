import {readJsonFile, writeJsonTable} from './jsonFiles';

type TerritoryNames = Record<string, string>;

interface TerritoriesFile {
  main: Record<string, {localeDisplayNames: {territories: TerritoryNames}}>;
}

const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

/** Countries named by CLDR's short form, such as "Palestine" and "Hong Kong". */
const SHORT_NAME_CODES = ['HK', 'MO', 'PS'];

function readTerritoryNames(directory: string, locale: string): TerritoryNames {
  return readJsonFile<TerritoriesFile>(
    directory,
    `main/${locale}/territories.json`,
  ).main[locale].localeDisplayNames.territories;
}

export function writeCountryTable(cldrLocaleNamesDirectory: string): void {
  const [en, ur, ar] = ['en', 'ur', 'ar'].map(locale =>
    readTerritoryNames(cldrLocaleNamesDirectory, locale),
  );
  const countryCodes = Object.keys(en).filter(
    code => /^[A-Z]{2}$/.test(code) && !NON_COUNTRY_CODES.includes(code),
  );

  writeJsonTable(
    'places/countryNames.json',
    countryCodes.map(code => {
      const key = SHORT_NAME_CODES.includes(code) ? `${code}-alt-short` : code;
      return [code, {en: en[key], ur: ur[key], ar: ar[key]}];
    }),
  );
}
