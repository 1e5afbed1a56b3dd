import sortBy from 'lodash-es/sortBy';
import currencyByCountry from '../../assets/currencies/currencyByCountry.json';
import currencyNames from '../../assets/currencies/currencyNames.json';
import type {Language} from '../../utils/language';
import {normalizeSearchText} from '../../utils/searchText';

const FALLBACK_CURRENCY = 'USD';

const NAMES_BY_CODE: Partial<Record<string, Record<Language, string>>> =
  currencyNames;
const CURRENCY_BY_COUNTRY: Partial<Record<string, string>> = currencyByCountry;

/** ISO 4217 codes of the currencies that are legal tender, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = Object.keys(currencyNames);

/** Returns `code` itself when it is not in CURRENCY_CODES. */
export function getCurrencyName(code: string, language: Language): string {
  return NAMES_BY_CODE[code]?.[language] ?? code;
}

export function getDefaultCurrency(countryCode: string | null): string {
  if (countryCode === null) {
    return FALLBACK_CURRENCY;
  }
  return CURRENCY_BY_COUNTRY[countryCode] ?? FALLBACK_CURRENCY;
}

/**
 * Returns the codes for which every word of `query` occurs in the code, the
 * name in `language` or the English name. Codes that start with `query` come
 * first.
 */
export function searchCurrencies(query: string, language: Language): string[] {
  const normalizedQuery = normalizeSearchText(query).trim();
  const queryWords = normalizedQuery.split(/\s+/);
  const matchingCodes = CURRENCY_CODES.filter(code => {
    const searchableText = normalizeSearchText(
      `${code} ${getCurrencyName(code, language)} ${getCurrencyName(code, 'en')}`,
    );
    return queryWords.every(word => searchableText.includes(word));
  });
  return sortBy(
    matchingCodes,
    code => !code.toLowerCase().startsWith(normalizedQuery),
  );
}
