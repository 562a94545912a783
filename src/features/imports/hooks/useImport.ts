import { useState } from 'react';

import { useRequest } from '@/features/workspace';
import { ApiError } from '@/services/api/ApiError';
import type {
  ImportResult,
  TextEncoding,
} from '@/services/api/endpoints/imports.api';
import { useSyncStatus, useWorkspace } from '@/services/workspace/hooks';

import { getConfirmedEncoding } from '../utils/preview';
import { type ImportFile, useImportFile } from './useImportFile';

export type ImportFlow = ReturnType<typeof useImport>;

export function useImport() {
  const { sync } = useWorkspace();
  const { isOffline } = useSyncStatus();
  const { file, setFile, pickFile, uploadFile } = useImportFile();
  const previewRequest = useRequest();
  const actionRequest = useRequest();
  const [chosenEncoding, setChosenEncoding] = useState<TextEncoding>();
  const [result, setResult] = useState<ImportResult | null>(null);

  async function loadPreview(
    previewedFile: ImportFile,
    encoding?: TextEncoding,
  ): Promise<void> {
    setResult(null);
    setChosenEncoding(encoding);
    await previewRequest.run(async () =>
      setResult(await uploadFile(previewedFile, { dryRun: true, encoding })),
    );
  }

  async function chooseFile(): Promise<void> {
    const pickedFile = (await actionRequest.run(pickFile))?.data;
    if (pickedFile) {
      setFile(pickedFile);
      await loadPreview(pickedFile);
    }
  }

  async function reloadPreview(encoding?: TextEncoding): Promise<void> {
    if (file) {
      actionRequest.clearError();
      await loadPreview(file, encoding ?? chosenEncoding);
    }
  }

  async function submit(): Promise<void> {
    if (!file || !result) {
      return;
    }
    const encoding = getConfirmedEncoding(result);
    await actionRequest.run(async () => {
      try {
        setResult(await uploadFile(file, { dryRun: false, encoding }));
      } catch (error) {
        // The company's buildings changed since the preview.
        if (error instanceof ApiError && error.code === 'import_rows_invalid') {
          await loadPreview(file, encoding);
        }
        throw error;
      }
      sync.run();
    });
  }

  return {
    file,
    result,
    isOffline,
    isBusy: previewRequest.isBusy || actionRequest.isBusy,
    isChecking: previewRequest.isBusy,
    previewError: previewRequest.error,
    /** True when the file itself is the cause, so that a retry cannot help. */
    isFileRefused: previewRequest.errorCode?.startsWith('import_') ?? false,
    actionError: actionRequest.error,
    chooseFile,
    reloadPreview,
    submit,
  };
}
