import { useEffect, useRef } from 'react';

import { useRequest } from '@/features/workspace';
import { useDevice } from '@/services/device/DeviceContext';
import type { TemporaryFile } from '@/services/device/types';
import { useWorkspace } from '@/services/workspace/hooks';

interface SharedFile {
  /** The file name that the recipient sees, with its extension. */
  name: string;
  mimeType: string;
  createFile(): Promise<TemporaryFile>;
}

/** Creates one file at a time, opens the share sheet and removes the file. */
export function useShareFile() {
  const { share } = useDevice();
  const { transientFiles } = useWorkspace();
  const { run, isBusy, error, clearError } = useRequest();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** Never rejects: a failure sets `error`. */
  async function shareFile({
    name,
    mimeType,
    createFile,
  }: SharedFile): Promise<void> {
    await run(async () => {
      const path = await transientFiles.addFile(await createFile());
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

  return { shareFile, isBusy, error, clearError };
}
