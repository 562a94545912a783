import { i18n, languages } from '@/i18n';

it('loads a language only when one of its texts is read', () => {
  const loadSpanish = jest.spyOn(languages.es, 'loadTranslations');

  expect(i18n.getFixedT('fr')('common.save')).toBe('Enregistrer');
  expect(loadSpanish).not.toHaveBeenCalled();
});

it.each([
  ['es', 0, '0 averías'],
  ['es', 1, '1 avería'],
  ['es', 1_000_000, '1000000 averías'],
  ['fr', 0, '0 défaut'],
  ['fr', 2, '2 défauts'],
  ['fr', 1_000_000, '1000000 défauts'],
])('selects the %s plural form for %d', (language, count, expectedText) => {
  expect(i18n.getFixedT(language)('acts.faults', { count })).toBe(expectedText);
});
