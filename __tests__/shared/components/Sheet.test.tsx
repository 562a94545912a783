import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildUser } from '../../support/factories';
import {
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

async function openFormSheet() {
  await openFromMoreTab(/Departments/, {
    user: buildUser({ role: 'manager' }),
  });
  await pressButton('New department');
  await screen.findByLabelText('Name');
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function waitUntilSheetCloses() {
  return waitFor(() =>
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen(),
  );
}

it('closes on Back without a question when nothing was typed', async () => {
  await openFormSheet();

  pressAndroidBack();

  await waitUntilSheetCloses();
});

it('keeps typed text when the user declines to discard it', async () => {
  await openFormSheet();
  await fillField('Name', 'Plumbing');

  pressAndroidBack();
  await pressButton('Keep editing');

  await waitFor(() =>
    expect(screen.queryByText('Keep editing')).not.toBeOnTheScreen(),
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plumbing');
});

it('closes once the user confirms the discard', async () => {
  await openFormSheet();
  await fillField('Name', 'Plumbing');

  pressAndroidBack();
  await pressButton(/^Discard/);

  await waitUntilSheetCloses();
});

it("closes on VoiceOver's escape gesture", async () => {
  await openFormSheet();

  fireEvent(screen.getByLabelText('Name'), 'accessibilityEscape');

  await waitUntilSheetCloses();
});
