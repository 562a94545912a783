import { getErrorMessage } from '@/features/workspace';
import { useDevice } from '@/services/device/DeviceContext';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

// Leaves room for the extension within the 255-byte limit of a file name.
const MAX_FILE_NAME_LENGTH = 60;

export function createPdfFileName(title: string): string {
  const characters = Array.from(title.replace(/[\\/:*?"<>|#%]/g, '-'));
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('')}.pdf`;
}

/** The returned function shows a toast on failure and never rejects. */
export function useSharePdf(): (
  remoteKey: string,
  title: string,
) => Promise<void> {
  const { share } = useDevice();
  const { media } = useWorkspace();
  const showToast = useToast();

  return async (remoteKey, title) => {
    try {
      await share.shareFile({
        path: await media.ensureLocal(remoteKey),
        name: createPdfFileName(title),
        mimeType: 'application/pdf',
      });
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
