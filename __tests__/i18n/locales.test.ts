import { readFileSync } from 'fs';
import path from 'path';
import { LANGUAGE_CODES, languages } from '@/i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function loadTexts(language) {
  return Object.fromEntries(
    flattenTexts(languages[language].loadTranslations()),
  );
}

function listVariables(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = loadTexts('en');

/** `_zero` is i18next's optional form for a count of 0, not a plural category. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap(key =>
    PLURAL_SUFFIX.test(key) && !key.endsWith('_zero')
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)];
}

describe.each(LANGUAGE_CODES)('%s', language => {
  const texts = loadTexts(language);
  const expectedKeys = listExpectedKeys(language);

  it('has a text for every key and plural category', () => {
    expect(expectedKeys.filter(key => !texts[key])).toEqual([]);
  });

  it('has no extra key', () => {
    expect(
      Object.keys(texts).filter(key => !expectedKeys.includes(key)),
    ).toEqual([]);
  });

  it('interpolates the same variables as English', () => {
    const differingKeys = Object.keys(texts).filter(key => {
      const englishText = englishTexts[key.replace(/_many$/, '_other')] ?? '';
      return (
        listVariables(texts[key]).join() !== listVariables(englishText).join()
      );
    });

    expect(differingKeys).toEqual([]);
  });

  it('has the button labels that the invitation mail quotes', () => {
    const mailTexts = readFileSync(
      path.join(
        __dirname,
        `../../server/plantroom/mail/locales/${language}.toml`,
      ),
      'utf8',
    ).replaceAll('\\u00a0', '\u00a0');

    expect(mailTexts).toContain(texts['auth.hasInvitation']);
    expect(mailTexts).toContain(texts['auth.forgotPassword']);
  });
});

it('French has curly apostrophes, and no-break spaces at double punctuation', () => {
  const invalidEntries = Object.entries(loadTexts('fr')).filter(([, text]) =>
    /'|[^\u00a0][:;?!»]|«[^\u00a0]/.test(text),
  );

  expect(invalidEntries).toEqual([]);
});
