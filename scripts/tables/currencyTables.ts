import {readJsonFile, writeJsonTable} from './jsonFiles';

type CurrencyPeriods = Record<string, {_to?: string; _tender?: string}>[];

interface CurrencyDataFile {
  supplemental: {currencyData: {region: Record<string, CurrencyPeriods>}};
}

type CurrencyNames = Record<string, {displayName: string}>;

interface CurrencyNamesFile {
  main: Record<string, {numbers: {currencies: CurrencyNames}}>;
}

function getLegalTenderCodes(periods: CurrencyPeriods): string[] {
  return periods
    .flatMap(period => Object.entries(period))
    .filter(([, {_to, _tender}]) => _to === undefined && _tender !== 'false')
    .map(([code]) => code);
}

/** A national currency's code starts with `countryCode`: LSL precedes ZAR in LS. */
function selectDefaultCode(countryCode: string, codes: string[]): string {
  return codes.find(code => code.startsWith(countryCode)) ?? codes[0];
}

function readCurrencyNames(directory: string, locale: string): CurrencyNames {
  return readJsonFile<CurrencyNamesFile>(
    directory,
    `main/${locale}/currencies.json`,
  ).main[locale].numbers.currencies;
}

export function writeCurrencyTables(
  cldrCoreDirectory: string,
  cldrNumbersDirectory: string,
): void {
  const {region} = readJsonFile<CurrencyDataFile>(
    cldrCoreDirectory,
    'supplemental/currencyData.json',
  ).supplemental.currencyData;
  const countries = Object.entries(region)
    .map(([countryCode, periods]) => ({
      countryCode,
      codes: getLegalTenderCodes(periods),
    }))
    .filter(({codes}) => codes.length > 0);
  const [en, ur, ar] = ['en', 'ur', 'ar'].map(locale =>
    readCurrencyNames(cldrNumbersDirectory, locale),
  );

  writeJsonTable(
    'currencies/currencyByCountry.json',
    countries.map(({countryCode, codes}) => [
      countryCode,
      selectDefaultCode(countryCode, codes),
    ]),
  );
  writeJsonTable(
    'currencies/currencyNames.json',
    [...new Set(countries.flatMap(({codes}) => codes))].map(code => [
      code,
      {
        en: en[code].displayName,
        ur: ur[code].displayName,
        ar: ar[code].displayName,
      },
    ]),
  );
}
