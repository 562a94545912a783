import { useState } from 'react';

import type { ApiFileRequest } from '@/services/media/downloadFile';
import { useWorkspace } from '@/services/workspace/hooks';

import { useShareFile } from './useShareFile';

export interface SharedDownload extends Omit<ApiFileRequest, 'onProgress'> {
  /** The file name that the recipient sees, with its extension. */
  name: string;
}

/** Downloads one file at a time from the API, and opens the share sheet. */
export function useShareDownload() {
  const { downloadFile } = useWorkspace();
  const { shareFile, ...status } = useShareFile();
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  /** Never rejects: a failure sets `error`. */
  function shareDownload({
    path,
    name,
    mimeType,
  }: SharedDownload): Promise<void> {
    return shareFile({
      name,
      mimeType,
      createFile: () => {
        setReceivedByteCount(0);
        return downloadFile({
          path,
          mimeType,
          onProgress: setReceivedByteCount,
        });
      },
    });
  }

  return { shareDownload, receivedByteCount, ...status };
}
