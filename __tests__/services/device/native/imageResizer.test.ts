import ImageResizer from '@bam.tech/react-native-image-resizer';

import {
  createThumbnailDataUri,
  resizeToJpeg,
} from '@/services/device/native/imageResizer';

import { fileContents, resetFileSystem } from './support/fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const createResizedImage = jest.mocked(ImageResizer.createResizedImage);
const SOURCE_URI = 'file:///tmp/a.png';

beforeEach(() => {
  resetFileSystem();
  createResizedImage.mockImplementation(async () => {
    const path = '/caches/resized.JPEG';
    fileContents.set(path, '/9j/4A==');
    return {
      path,
      uri: `file://${path}`,
      name: 'resized.JPEG',
      size: 4,
      width: 320,
      height: 240,
    };
  });
});

test('resizeToJpeg returns the resized file', async () => {
  expect(await resizeToJpeg(SOURCE_URI, 1600)).toEqual({
    uri: 'file:///caches/resized.JPEG',
  });
});

test('resizeToJpeg requests a JPEG without metadata or upscaling', async () => {
  await resizeToJpeg(SOURCE_URI, 1600);

  expect(createResizedImage).toHaveBeenLastCalledWith(
    SOURCE_URI,
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('resizeToJpeg rejects for an undecodable image', async () => {
  createResizedImage.mockRejectedValue(
    new Error('Unable to load source image from path'),
  );

  await expect(resizeToJpeg(SOURCE_URI, 1600)).rejects.toThrow(
    'Unable to load',
  );
});

test('createThumbnailDataUri returns a JPEG data URI', async () => {
  expect(await createThumbnailDataUri(SOURCE_URI, 320)).toBe(
    'data:image/jpeg;base64,/9j/4A==',
  );
});

test('createThumbnailDataUri leaves no temporary file', async () => {
  await createThumbnailDataUri(SOURCE_URI, 320);

  expect(fileContents.size).toBe(0);
});
