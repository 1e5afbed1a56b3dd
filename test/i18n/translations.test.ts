import ar from '../../src/i18n/locales/ar';
import en from '../../src/i18n/locales/en';
import ur from '../../src/i18n/locales/ur';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** These forms may spell out their count, as "يومان" does. */
const SPELLED_OUT_SUFFIX = /_(zero|one|two)$/;

const NUMERIC_PLACEHOLDER = /\{\{(count|\w+Count)\}\}/;

/** Credits cite licence versions, which are names. */
const CREDIT_KEY = /^about\.credits\./;

function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: prefix + name, text: value}]
      : listMessages(value, `${prefix}${name}.`),
  );
}

const MESSAGES = {
  en: listMessages(en),
  ur: listMessages(ur),
  ar: listMessages(ar),
};

function findKeys(language, predicate) {
  return MESSAGES[language].filter(predicate).map(({key}) => key);
}

function listBaseKeys(language) {
  const keys = MESSAGES[language].map(({key}) =>
    key.replace(PLURAL_SUFFIX, ''),
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders({key, text}) {
  const placeholders = text.match(/\{\{.*?\}\}/g) ?? [];
  return [...new Set(placeholders)]
    .filter(
      placeholder =>
        placeholder !== '{{count, number}}' || !SPELLED_OUT_SUFFIX.test(key),
    )
    .sort();
}

function findEnglishText(key) {
  const fallbackKey = key.replace(PLURAL_SUFFIX, '_other');
  return MESSAGES.en.find(message => message.key === fallbackKey).text;
}

it.each(['ur', 'ar'])('gives %s the same keys as English', language => {
  expect(listBaseKeys(language)).toEqual(listBaseKeys('en'));
});

it.each([
  ['en', ['one', 'other']],
  ['ur', ['one', 'other']],
  ['ar', ['zero', 'one', 'two', 'few', 'many', 'other']],
])('gives each plural in %s the forms %j', (language, forms) => {
  const keys = MESSAGES[language].map(({key}) => key);
  const requiredKeys = findKeys('en', ({key}) =>
    key.endsWith('_other'),
  ).flatMap(key => forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(requiredKeys.filter(key => !keys.includes(key))).toEqual([]);
});

describe.each(['en', 'ur', 'ar'])('the %s messages', language => {
  it('use the placeholders of the English message', () => {
    const mismatchedKeys = findKeys(
      language,
      ({key, text}) =>
        listPlaceholders({key, text}).join() !==
        listPlaceholders({key, text: findEnglishText(key)}).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('format every count as a number', () => {
    expect(
      findKeys(language, ({text}) => NUMERIC_PLACEHOLDER.test(text)),
    ).toEqual([]);
  });

  it('are never blank', () => {
    expect(findKeys(language, ({text}) => text.trim() === '')).toEqual([]);
  });
});

it('writes no Western digit in Arabic, outside the credits', () => {
  expect(
    findKeys('ar', ({key, text}) => /\d/.test(text) && !CREDIT_KEY.test(key)),
  ).toEqual([]);
});

it.each(['en', 'ur'])('writes only Western digits in %s', language => {
  expect(findKeys(language, ({text}) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
});
