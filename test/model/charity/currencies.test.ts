import {
  CURRENCY_CODES,
  getCurrencyName,
  getDefaultCurrency,
  searchCurrencies,
} from '../../../src/model/charity/currencies';

describe('CURRENCY_CODES', () => {
  it.each(['PKR', 'SAR', 'XCG', 'ZWG'])('has the current currency %s', code => {
    expect(CURRENCY_CODES).toContain(code);
  });

  it.each(['BGN', 'HRK'])('omits the withdrawn currency %s', code => {
    expect(CURRENCY_CODES).not.toContain(code);
  });

  it.each(['XAU', 'USN', 'XXX'])('omits %s, which is not tender', code => {
    expect(CURRENCY_CODES).not.toContain(code);
  });
});

describe('getCurrencyName', () => {
  it.each([
    ['en', 'Saudi Riyal'],
    ['ur', 'سعودی ریال'],
    ['ar', 'ريال سعودي'],
  ] as const)('names a currency in %s', (language, expectedName) => {
    expect(getCurrencyName('SAR', language)).toBe(expectedName);
  });

  it('returns an unknown code unchanged', () => {
    expect(getCurrencyName('HRK', 'ar')).toBe('HRK');
  });
});

describe('getDefaultCurrency', () => {
  it('returns the currency of the country', () => {
    expect(getDefaultCurrency('PK')).toBe('PKR');
  });

  it('prefers the national currency where two are legal tender', () => {
    expect(getDefaultCurrency('LS')).toBe('LSL');
  });

  it('returns USD without a country', () => {
    expect(getDefaultCurrency(null)).toBe('USD');
  });

  it('returns USD for an unknown country code', () => {
    expect(getDefaultCurrency('ZZ')).toBe('USD');
  });
});

describe('searchCurrencies', () => {
  it('returns every currency for a blank query', () => {
    expect(searchCurrencies(' ', 'en')).toHaveLength(153);
  });

  it('matches a code in any letter case', () => {
    expect(searchCurrencies('pKr', 'en')).toEqual(['PKR']);
  });

  it('matches the name in the UI language', () => {
    expect(searchCurrencies('پاکستانی', 'ur')).toEqual(['PKR']);
  });

  it('matches the English name in another UI language', () => {
    expect(searchCurrencies('dirham', 'ar')).toEqual(['AED', 'MAD']);
  });

  it('matches an Arabic name typed without hamza', () => {
    expect(searchCurrencies('اردني', 'ar')).toEqual(['JOD']);
  });

  it('matches partial words in any order', () => {
    expect(searchCurrencies('rupee pakistan', 'en')).toEqual(['PKR']);
  });

  it('ranks a code match before name matches', () => {
    expect(searchCurrencies('ron', 'en')[0]).toBe('RON');
  });

  it('returns nothing when no currency matches', () => {
    expect(searchCurrencies('bitcoin', 'en')).toEqual([]);
  });
});
