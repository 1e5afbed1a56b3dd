import cityNames from '../../assets/places/cityNames.json';
import countryNames from '../../assets/places/countryNames.json';
import type {Language} from '../../utils/language';

export interface PlaceNames {
  city: string | null;
  country: string | null;
}

interface StoredPlace extends PlaceNames {
  countryCode: string | null;
}

type NameTable = Partial<Record<string, Partial<Record<Language, string>>>>;

/** Keyed by country code and Latin name: `PK/Hyderabad`. */
const CITY_NAMES: NameTable = cityNames;
const COUNTRY_NAMES: NameTable = countryNames;

export function getCountryName(
  countryCode: string,
  language: Language,
): string | null {
  return COUNTRY_NAMES[countryCode]?.[language] ?? null;
}

/** Translates the stored names. A name with no translation is returned as stored. */
export function getPlaceNames(
  {city, country, countryCode}: StoredPlace,
  language: Language,
): PlaceNames {
  if (countryCode === null) {
    return {city, country};
  }
  return {
    city: city && (CITY_NAMES[`${countryCode}/${city}`]?.[language] ?? city),
    country: country && (getCountryName(countryCode, language) ?? country),
  };
}
