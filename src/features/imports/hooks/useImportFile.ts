import { useEffect, useState } from 'react';

import { ApiError } from '@/services/api/ApiError';
import {
  importBuildings,
  type ImportOptions,
  type ImportResult,
} from '@/services/api/endpoints/imports.api';
import { limits } from '@/services/api/generated/limits';
import { useDevice } from '@/services/device/DeviceContext';
import { useWorkspace } from '@/services/workspace/hooks';

export interface ImportFile {
  path: string;
  name: string;
  byteCount: number | null;
}

/** Keeps a copy of the picked file until it is replaced or the screen closes. */
export function useImportFile() {
  const { documents, files } = useDevice();
  const { api, transientFiles } = useWorkspace();
  const [file, setFile] = useState<ImportFile | null>(null);

  useEffect(
    () => () => {
      if (file) {
        transientFiles.removeFile(file.path);
      }
    },
    [file, transientFiles],
  );

  /** Resolves to null on cancellation, which keeps the current file. */
  async function pickFile(): Promise<ImportFile | null> {
    const document = await documents.pickSpreadsheet();
    if (!document) {
      return null;
    }
    const { name, byteCount } = document;
    return { path: await transientFiles.addFile(document), name, byteCount };
  }

  async function uploadFile(
    { path, byteCount }: ImportFile,
    options: ImportOptions,
  ): Promise<ImportResult> {
    if (byteCount !== null && byteCount > limits.maxImportBytes) {
      throw new ApiError({
        code: 'import_too_large',
        message: `file has ${byteCount} bytes, over ${limits.maxImportBytes}`,
      });
    }
    const formData = new FormData();
    // The server recognizes the format by the content.
    await files.appendToFormData(formData, 'file', {
      path,
      name: 'spreadsheet',
      mimeType: 'application/octet-stream',
    });
    return importBuildings(api, formData, options);
  }

  return { file, setFile, pickFile, uploadFile };
}
