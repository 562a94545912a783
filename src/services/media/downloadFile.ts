import { ApiError } from '../api/ApiError';
import type {
  DownloadRequest,
  FileStore,
  TemporaryFile,
} from '../device/types';
import type { DeviceSession } from '../session/DeviceSession';

export interface ApiFileRequest extends Pick<DownloadRequest, 'onProgress'> {
  /** The API path, with any query string. */
  path: string;
  mimeType: string;
}

export type FileDownloader = (
  request: ApiFileRequest,
) => Promise<TemporaryFile>;

export function createFileDownloader(
  apiUrl: string,
  files: FileStore,
  session: DeviceSession,
): FileDownloader {
  return ({ path, mimeType, onProgress }) =>
    session.callWithToken(async accessToken => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const { status, contentType, file } = await files
        .download({ url: apiUrl + path, headers, onProgress })
        .catch((error: unknown) => {
          throw new ApiError({
            code: 'network',
            message: `download of ${path} failed: ${error}`,
          });
        });
      if (status === 200 && contentType?.startsWith(mimeType)) {
        return file;
      }
      const isApiError =
        status >= 400 && contentType?.includes('application/json');
      throw new ApiError({
        code:
          isApiError && status === 404 ? 'not_found' : 'unexpected_response',
        message: `${path} answered ${status} with content type ${contentType}, expected ${mimeType}`,
        status: isApiError ? status : undefined,
      });
    });
}
