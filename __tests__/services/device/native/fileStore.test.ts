import { fileStore } from '@/services/device/native/fileStore';

import {
  fileContents,
  MODIFIED_AT,
  resetFileSystem,
} from './support/fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);

beforeEach(resetFileSystem);

function storeFile(path: string, content = 'content') {
  fileContents.set('/caches/source', content);
  return fileStore.moveIn({ uri: 'file:///caches/source' }, path);
}

test('moveIn creates the parent directories and removes the source', async () => {
  await storeFile('user/media/a.jpg');

  expect([...fileContents.keys()]).toEqual(['/documents/user/media/a.jpg']);
});

test('moveIn replaces an existing file', async () => {
  await storeFile('a.jpg', 'old');
  await storeFile('a.jpg', 'new');

  expect(await fileStore.readBase64('a.jpg')).toBe('new');
});

test('moveIn decodes a percent-encoded source URI', async () => {
  fileContents.set('/caches/boiler room.jpg', 'content');

  await fileStore.moveIn({ uri: 'file:///caches/boiler%20room.jpg' }, 'a.jpg');

  expect(await fileStore.exists('a.jpg')).toBe(true);
});

test('moveIn keeps the existing file when the source is missing', async () => {
  await storeFile('a.jpg', 'old');

  await expect(
    fileStore.moveIn({ uri: 'file:///caches/missing' }, 'a.jpg'),
  ).rejects.toThrow('File does not exist');
  expect(await fileStore.readBase64('a.jpg')).toBe('old');
});

test('remove deletes a file', async () => {
  await storeFile('a.jpg');

  await fileStore.remove('a.jpg');

  expect(await fileStore.exists('a.jpg')).toBe(false);
});

test('remove succeeds for an absent file', async () => {
  await expect(fileStore.remove('a.jpg')).resolves.toBeUndefined();
});

test('list returns files and omits directories', async () => {
  await storeFile('user/a.jpg');
  await storeFile('user/nested/b.jpg');

  expect(await fileStore.list('user')).toEqual([
    { name: 'a.jpg', modifiedAt: MODIFIED_AT },
  ]);
});

test('list is empty for an absent directory', async () => {
  expect(await fileStore.list('user')).toEqual([]);
});

test('getUri returns a file URI in the documents directory', async () => {
  expect(await fileStore.getUri('user/a.jpg')).toBe(
    'file:///documents/user/a.jpg',
  );
});

test('appendToFormData appends the part that the native upload reads', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  await fileStore.appendToFormData(formData, 'file', {
    path: 'user/a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/user/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('getByteCount returns the size of a stored file', async () => {
  await storeFile('a.pdf', '12345');

  expect(await fileStore.getByteCount('a.pdf')).toBe(5);
});
