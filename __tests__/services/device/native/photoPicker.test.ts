import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { pickPhotos } from '@/services/device/native/photoPicker';

import { setPlatform } from './support/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = {
  uri: 'file:///tmp/a.jpg',
  type: 'image/jpg',
  width: 1600,
  height: 1200,
  fileSize: 240_000,
};

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
});

test.each(['camera', 'gallery'] as const)(
  'the %s returns the picked file',
  async source => {
    expect(await pickPhotos(source, 5)).toEqual({
      status: 'picked',
      files: [{ uri: asset.uri }],
    });
  },
);

test('the gallery receives maxCount as its selection limit', async () => {
  await pickPhotos('gallery', 5);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 5 }),
  );
});

test('a selection above maxCount is truncated', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [asset, asset, asset] });

  expect(await pickPhotos('gallery', 2)).toHaveProperty('files.length', 2);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('the response %j is %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await pickPhotos('camera', 1)).toEqual({ status });
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'the iOS camera stays closed when its permission is %s',
  async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await pickPhotos('camera', 1)).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('the Android camera opens without a permission request', async () => {
  setPlatform('android');

  expect(await pickPhotos('camera', 1)).toHaveProperty('status', 'picked');
  expect(request).not.toHaveBeenCalled();
});

test('the error code "others" rejects with its message', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(pickPhotos('camera', 1)).rejects.toThrow('Activity error');
});

test('an asset that iOS failed to load rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ ...asset, width: 0, height: 0, fileSize: 0 }],
  });

  await expect(pickPhotos('gallery', 1)).rejects.toThrow('unreadable asset');
});
