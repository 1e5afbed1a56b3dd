/**
 * Countries whose GeoNames entries are scholarly transliterations (Ţanţā,
 * Al ‘Amārah). Elsewhere an accent is part of the local spelling (Tromsø).
 */
const TRANSLITERATED_COUNTRY_CODES =
  'AE AF BD BH EG IL IN IQ IR JO KW LY OM PK PS QA SA SD SY YE'.split(' ');

/** Replacement names, keyed by country code and simplified GeoNames name. */
const NAME_OVERRIDES: Partial<Record<string, string>> = {
  'AE/Ajman City': 'Ajman',
  'AE/Al Ain City': 'Al Ain',
  'AE/Al Fujairah City': 'Fujairah',
  'AE/Ras Al Khaimah City': 'Ras Al Khaimah',
  'AE/Reef Al Fujairah City': 'Fujairah',
  'AE/Umm Al Quwain City': 'Umm Al Quwain',
  'EG/Al Ashir min Ramadan': '10th of Ramadan City',
  'EG/Madinat Sittah Uktubar': '6th of October City',
  'MA/Oujda-Angad': 'Oujda',
  'PK/Jhang Sadr': 'Jhang',
  'PK/New Mirpur': 'Mirpur',
  'PK/Saddiqabad': 'Sadiqabad',
  'PK/Shekhupura': 'Sheikhupura',
  'SA/Mecca': 'Makkah',
  'SA/Medina': 'Madinah',
  // A district of Madinah that GeoNames lists as a city.
  'SA/Sultanah': 'Madinah',
};

const MACRON = /\u0304/g;
const TRANSLITERATION_MARKS = /[\p{Mark}‘’'`]/gu;

export function getLatinCityName(
  geoNamesName: string,
  countryCode: string,
): string {
  const removedMarks = TRANSLITERATED_COUNTRY_CODES.includes(countryCode)
    ? TRANSLITERATION_MARKS
    : MACRON;
  const name = geoNamesName
    .normalize('NFD')
    .replace(removedMarks, '')
    .normalize('NFC');
  return NAME_OVERRIDES[`${countryCode}/${name}`] ?? name;
}
