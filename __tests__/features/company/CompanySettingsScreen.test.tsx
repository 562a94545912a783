import { screen } from '@testing-library/react-native';

import { listTimeZoneOptions } from '@/features/company/utils/timeZoneOptions';

import { buildUser } from '../../support/factories';
import {
  captureRequestBody,
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

function openSettings() {
  return openFromMoreTab(/Company settings/, {
    user: buildUser({ role: 'admin' }),
  });
}

it('sends a changed currency in upper case', async () => {
  const { api } = await openSettings();
  await fillField('Currency', 'sek');

  expect(await captureRequestBody(api, 'PATCH /company', 'Save')).toEqual({
    currency: 'SEK',
    version: 1,
  });
});

it('refuses a currency that is not three letters', async () => {
  await openSettings();
  await fillField('Currency', '€');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter three letters, like EUR.'),
  ).toBeOnTheScreen();
});

it.each(['Europe/Tallinn', 'UTC'])(
  'lists the current time zone %s first, and once',
  name => {
    const values = listTimeZoneOptions(name).map(option => option.value);

    expect(values.lastIndexOf(name)).toBe(0);
  },
);
