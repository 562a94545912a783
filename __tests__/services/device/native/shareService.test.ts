import Share from 'react-native-share';

import { shareService } from '@/services/device/native/shareService';

import { fileContents, resetFileSystem } from './support/fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  path: 'a.pdf',
  name: 'Act 1042.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  resetFileSystem();
  fileContents.set('/documents/a.pdf', '%PDF');
  jest
    .mocked(Share.open)
    .mockResolvedValue({ success: true, message: 'com.example.mail' });
});

test('shares a copy in the cache directory under the given name', async () => {
  await shareService.shareFile(file);

  expect(fileContents.get('/caches/share/Act 1042.pdf')).toBe('%PDF');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///caches/share/Act%201042.pdf',
      type: 'application/pdf',
    }),
  );
});

test('replaces reserved characters in the name', async () => {
  await shareService.shareFile({ ...file, name: '../Block #2/B.pdf' });

  expect(fileContents.has('/caches/share/..-Block -2-B.pdf')).toBe(true);
});

test('removes the copy of the previous share', async () => {
  await shareService.shareFile(file);

  await shareService.shareFile({ ...file, name: 'Act 1043.pdf' });

  expect(fileContents.has('/caches/share/Act 1042.pdf')).toBe(false);
});

test('cancellation resolves', async () => {
  jest
    .mocked(Share.open)
    .mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true, message: 'CANCELED' };
    });

  await expect(shareService.shareFile(file)).resolves.toBeUndefined();
});

test('a missing file rejects', async () => {
  await expect(
    shareService.shareFile({ ...file, path: 'missing.pdf' }),
  ).rejects.toThrow('ENOENT');
});
