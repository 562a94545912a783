import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { buildSignedDraft, technician } from './fixtures';
import { getStoredDrafts, openChecklist, openStep } from './support';

async function openCamera(pickPhotos) {
  const { device } = await openChecklist(buildSignedDraft({ signature: null }));
  device.images.pickPhotos.mockImplementation(() => pickPhotos(device));
  openStep('Photos and materials');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await waitFor(() => expect(device.images.pickPhotos).toHaveBeenCalled());
  return device;
}

it('stores the draft before the camera opens', async () => {
  let storedDraft;

  await openCamera(async device => {
    [storedDraft] = getStoredDrafts(device);
    return { status: 'cancelled' };
  });

  expect(storedDraft.pendingPhoto).toEqual({ answerIndex: null });
});

it('clears the marker when the camera closes', async () => {
  const device = await openCamera(async () => ({ status: 'cancelled' }));

  await waitFor(() =>
    expect(getStoredDrafts(device)[0]).not.toHaveProperty('pendingPhoto'),
  );
});

it('reopens the visit after the process ends with the camera open', async () => {
  const device = await openCamera(() => new Promise(() => {}));
  screen.unmount();

  await renderApp({ user: technician, device });

  expect(await screen.findByText(/Add the photo again/)).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Photos and materials' }),
  ).toBeOnTheScreen();
});
