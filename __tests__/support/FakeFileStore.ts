import { posix } from 'node:path';
import type {
  DownloadRequest,
  FileStore,
  TemporaryFile,
} from '@/services/device/types';

/** Holds each file's content as text. `download` calls the global `fetch`. */
export class FakeFileStore implements FileStore {
  readonly storedFiles = new Map<
    string,
    { content: string; modifiedAt: Date }
  >();

  createTemporaryFile(content: string): TemporaryFile {
    return { uri: `data:,${encodeURIComponent(content)}` };
  }

  async moveIn(source: TemporaryFile, path: string) {
    const content = decodeURIComponent(source.uri.replace(/^data:,/, ''));
    this.storedFiles.set(path, { content, modifiedAt: new Date() });
  }

  async exists(path: string) {
    return this.storedFiles.has(path);
  }

  async remove(path: string) {
    this.storedFiles.delete(path);
  }

  async list(directoryPath: string) {
    return [...this.storedFiles]
      .filter(([path]) => posix.dirname(path) === directoryPath)
      .map(([path, { modifiedAt }]) => ({
        name: posix.basename(path),
        modifiedAt,
      }));
  }

  async readBase64(path: string) {
    return Buffer.from(this.readContent(path)).toString('base64');
  }

  async getUri(path: string) {
    return `file:///documents/${path}`;
  }

  async appendToFormData(
    formData: FormData,
    fieldName: string,
    file: { path: string; name: string; mimeType: string },
  ) {
    formData.append(
      fieldName,
      new Blob([this.readContent(file.path)], { type: file.mimeType }),
      file.name,
    );
  }

  async download({ url, headers }: DownloadRequest) {
    const response = await fetch(new Request(url, { headers }));
    return {
      status: response.status,
      contentType: response.headers.get('Content-Type'),
      file: this.createTemporaryFile(await response.text()),
    };
  }

  readContent(path: string): string {
    const file = this.storedFiles.get(path);
    if (!file) {
      throw new Error(`file ${path} does not exist`);
    }
    return file.content;
  }
}
