import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareService } from '../types';
import { removeIfExists, resolveDocumentPath, toFileUri } from './fileSystem';

/** Characters with a meaning in a path or a URI, or invalid on Windows. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

export const shareService: ShareService = {
  async shareFile({ path, name, mimeType }) {
    // Android's file provider exposes only the cache directory. The receiving
    // app reads the copy later, so the next share removes it.
    const shareDirectory = `${RNFS.CachesDirectoryPath}/share`;
    const fileName = name.replace(RESERVED_CHARACTERS, '-');
    const copyPath = `${shareDirectory}/${fileName}`;

    await removeIfExists(shareDirectory);
    await RNFS.mkdir(shareDirectory);
    await RNFS.copyFile(resolveDocumentPath(path), copyPath);
    await Share.open({
      url: toFileUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
