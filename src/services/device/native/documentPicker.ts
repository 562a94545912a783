import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../types';

const LOCAL_COPY_NAME = 'spreadsheet';

/** Android returns a content:// URI, which the file store cannot move. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy the picked document: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size }] = await pick({
        // On Android, types.csv is a list of MIME types.
        type: [types.csv, types.xlsx].flat(),
      });
      return {
        uri: await copyToCache(uri),
        name: name ?? LOCAL_COPY_NAME,
        byteCount: size,
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
