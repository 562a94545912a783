import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import {
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

it('is read-only for a technician', async () => {
  await openFromMoreTab(/marta@example.com/, {});

  expect(await screen.findByText(/Ask the company's admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('shows a wrong current password at its field', async () => {
  const { api } = await openFromMoreTab(/Change password/, {});
  api.setHandler('POST /auth/password', () =>
    createErrorResponse(422, 'validation_failed', {
      currentPassword: 'wrong_password',
    }),
  );
  await fillField('Current password', 'wrong');
  await fillField('New password', 'another password');

  await pressButton('Save');

  expect(
    await screen.findByText("This isn't your current password."),
  ).toBeOnTheScreen();
});
