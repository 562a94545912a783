import RNFS from 'react-native-fs';

import type { FileStore } from '../types';
import { downloadFile } from './downloadFile';
import {
  assertFileExists,
  removeIfExists,
  resolveDocumentPath,
  toAbsolutePath,
  toFileUri,
} from './fileSystem';

export const fileStore: FileStore = {
  async moveIn(source, path) {
    const sourcePath = toAbsolutePath(source.uri);
    const targetPath = resolveDocumentPath(path);

    await assertFileExists(sourcePath);
    await RNFS.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
    // On iOS, moveFile rejects when the target exists.
    await removeIfExists(targetPath);
    await RNFS.moveFile(sourcePath, targetPath);
  },

  exists: path => RNFS.exists(resolveDocumentPath(path)),
  remove: path => removeIfExists(resolveDocumentPath(path)),
  getByteCount: async path => (await RNFS.stat(resolveDocumentPath(path))).size,
  readBase64: path => RNFS.readFile(resolveDocumentPath(path), 'base64'),
  getUri: async path => toFileUri(resolveDocumentPath(path)),
  download: downloadFile,

  async list(directoryPath) {
    const absolutePath = resolveDocumentPath(directoryPath);
    if (!(await RNFS.exists(absolutePath))) {
      return [];
    }
    const entries = await RNFS.readDir(absolutePath);
    return (
      entries
        .filter(entry => entry.isFile())
        // A file of unknown age counts as new, so that no cleanup deletes it.
        .map(({ name, mtime }) => ({ name, modifiedAt: mtime ?? new Date() }))
    );
  },

  async appendToFormData(formData, fieldName, { path, name, mimeType }) {
    formData.append(fieldName, {
      uri: toFileUri(resolveDocumentPath(path)),
      name,
      type: mimeType,
    });
  },
};
