import { fileStore } from '@/services/device/native/fileStore';
import { MediaStore } from '@/services/media/MediaStore';

import {
  fakeFileSystem,
  fileContents,
} from '../device/native/support/fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('../device/native/support/fakeFileSystem').fakeFileSystem,
);

it('uploads a file after the documents path changed and the cache directory was emptied', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const api = { POST: jest.fn().mockResolvedValue({ data: {} }) };
  const media = new MediaStore({ userId: 'user', files: fileStore, api });
  fileContents.set('/caches/picked.jpg', 'photo');
  const remoteKey = await media.addFile(
    { uri: 'file:///caches/picked.jpg' },
    'jpg',
  );
  const documents = [...fileContents].filter(([path]) =>
    path.startsWith('/documents/'),
  );
  fileContents.clear();
  documents.forEach(([path, content]) =>
    fileContents.set(`/moved${path}`, content),
  );
  fakeFileSystem.DocumentDirectoryPath = '/moved/documents';

  await media.upload(remoteKey);

  const [, { uri }] = append.mock.lastCall;
  expect(fileContents.get(uri.replace('file://', ''))).toBe('photo');
  expect(api.POST).toHaveBeenCalledTimes(1);
});
