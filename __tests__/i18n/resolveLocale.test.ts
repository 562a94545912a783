import { resolveLocale } from '@/i18n/resolveLocale';

it("takes the phone's first supported language, with its region", () => {
  expect(resolveLocale(['et-EE', 'en-US'], null)).toEqual({
    language: 'en',
    locale: 'en-US',
  });
});

it('falls back to British English', () => {
  expect(resolveLocale(['et-EE'], null)).toEqual({
    language: 'en',
    locale: 'en-GB',
  });
});

it("prefers the picked language to the phone's", () => {
  expect(resolveLocale(['es-MX'], 'fr')).toEqual({
    language: 'fr',
    locale: 'fr-FR',
  });
});
