import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { PhotoGrid } from '@/features/media';

import { renderInWorkspace } from '../../support/renderInWorkspace';

function TwoPhotoGrid() {
  const [remoteKeys, setRemoteKeys] = useState<string[]>([]);
  return (
    <PhotoGrid
      remoteKeys={remoteKeys}
      maxCount={2}
      onAdd={addedKeys => setRemoteKeys([...remoteKeys, ...addedKeys])}
      onRemove={removedKey =>
        setRemoteKeys(remoteKeys.filter(key => key !== removedKey))
      }
    />
  );
}

function buildPickResult(...uris: string[]) {
  return { status: 'picked', files: uris.map(uri => ({ uri })) };
}

async function takePhotos(pickResult, prepareDevice = _device => {}) {
  const { device } = await renderInWorkspace(TwoPhotoGrid);
  device.images.pickPhotos.mockResolvedValue(pickResult);
  prepareDevice(device);
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  fireEvent.press(await screen.findByText('Take a photo'));
  return device;
}

it('adds a photo resized to 1600 px', async () => {
  const device = await takePhotos(buildPickResult('first'));

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(device.images.resizeToJpeg).toHaveBeenCalledWith('first', 1600);
});

it('adds no more photos than the limit, and says so', async () => {
  await takePhotos(buildPickResult('first', 'second', 'third'));

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText(/some were not added/)).toBeOnTheScreen();
});

it('keeps the other photos when one cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await takePhotos(buildPickResult('damaged', 'second'), device =>
    device.images.resizeToJpeg.mockRejectedValueOnce(
      new Error('decode failed'),
    ),
  );

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(/couldn't be added/)).toBeOnTheScreen();
});

it('links to Settings when the camera is denied', async () => {
  const device = await takePhotos({ status: 'denied' });

  fireEvent.press(await screen.findByText('Open Settings'));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});
