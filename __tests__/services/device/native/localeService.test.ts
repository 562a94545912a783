import { localeService } from '@/services/device/native/localeService';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {
      languageTag: 'fr-CA',
      languageCode: 'fr',
      countryCode: 'CA',
      isRTL: false,
    },
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      countryCode: 'GB',
      isRTL: false,
    },
  ],
  uses24HourClock: () => false,
}));

test('getLanguageTags keeps the order of preference', () => {
  expect(localeService.getLanguageTags()).toEqual(['fr-CA', 'en-GB']);
});

test("uses24HourClock returns the phone's setting", () => {
  expect(localeService.uses24HourClock()).toBe(false);
});
