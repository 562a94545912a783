import { useEffect, useRef, useState } from 'react';

import { useRequest } from '@/features/workspace';
import { useDevice } from '@/services/device/DeviceContext';
import type { ApiFileRequest } from '@/services/media/downloadFile';
import { useWorkspace } from '@/services/workspace/hooks';

export interface SharedDownload extends Omit<ApiFileRequest, 'onProgress'> {
  /** The file name that the recipient sees, with its extension. */
  name: string;
}

/** Downloads one file at a time from the API, and opens the share sheet. */
export function useShareDownload() {
  const { share } = useDevice();
  const { downloadFile, transientFiles } = useWorkspace();
  const { run, isBusy, error, clearError } = useRequest();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** Never rejects: a failure sets `error`. */
  async function shareDownload(download: SharedDownload): Promise<void> {
    const { name, mimeType } = download;
    await run(async () => {
      setReceivedByteCount(0);
      const file = await downloadFile({
        path: download.path,
        mimeType,
        onProgress: setReceivedByteCount,
      });
      const path = await transientFiles.addFile(file);
      try {
        // The share sheet would otherwise open over an unrelated screen.
        if (isMountedRef.current) {
          await share.shareFile({ path, name, mimeType });
        }
      } finally {
        await transientFiles.removeFile(path);
      }
    });
  }

  return { shareDownload, isBusy, receivedByteCount, error, clearError };
}
