import type { DownloadFileOptions } from 'react-native-fs';

import { downloadFile } from '@/services/device/native/downloadFile';
import { toAbsolutePath } from '@/services/device/native/fileSystem';

import {
  fakeFileSystem,
  fileContents,
  resetFileSystem,
} from './support/fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);

const request = {
  url: 'https://plantroom.example/media/a.pdf',
  headers: { Authorization: 'Bearer token' },
};

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

function mockTransfer(
  transfer: (options: DownloadFileOptions) => Promise<{ statusCode: number }>,
) {
  fakeFileSystem.downloadFile.mockImplementation(options => ({
    jobId: 1,
    promise: transfer(options),
  }));
}

function mockSuccessfulTransfer(headers: Record<string, string>) {
  mockTransfer(async ({ toFile, begin, progress }) => {
    begin?.({ jobId: 1, statusCode: 200, contentLength: 4, headers });
    progress?.({ jobId: 1, contentLength: 4, bytesWritten: 4 });
    fileContents.set(toFile, '%PDF');
    return { statusCode: 200 };
  });
}

test('returns the downloaded file', async () => {
  mockSuccessfulTransfer({});

  const { file } = await downloadFile(request);

  expect(fileContents.get(toAbsolutePath(file.uri))).toBe('%PDF');
});

test('sends the request headers', async () => {
  mockSuccessfulTransfer({});

  await downloadFile(request);

  expect(fakeFileSystem.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ fromUrl: request.url, headers: request.headers }),
  );
});

test.each(['Content-Type', 'content-type'])(
  'reads the %s header',
  async headerName => {
    mockSuccessfulTransfer({ [headerName]: 'application/pdf' });

    expect(await downloadFile(request)).toMatchObject({
      status: 200,
      contentType: 'application/pdf',
    });
  },
);

test('reports the received byte count', async () => {
  mockSuccessfulTransfer({});
  const onProgress = jest.fn();

  await downloadFile({ ...request, onProgress });

  expect(onProgress).toHaveBeenCalledWith(4);
});

test('resolves with the content type and body of an error response', async () => {
  const body = '{"code":"not_found"}';
  const headers = { 'Content-Type': 'application/json' };
  mockTransfer(async () => ({ statusCode: 404 }));
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(body, { status: 404, headers }));

  const { file, ...metadata } = await downloadFile(request);

  expect(metadata).toEqual({ status: 404, contentType: 'application/json' });
  expect(fileContents.get(toAbsolutePath(file.uri))).toBe(body);
});

test('rejects when an error status does not repeat', async () => {
  mockTransfer(async () => ({ statusCode: 503 }));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('%PDF'));

  await expect(downloadFile(request)).rejects.toThrow('transient status');
});

test('a network error rejects and removes the partial file', async () => {
  mockTransfer(async ({ toFile }) => {
    fileContents.set(toFile, '%P');
    throw new Error('timeout');
  });

  await expect(downloadFile(request)).rejects.toThrow('timeout');
  expect(fileContents.size).toBe(0);
});

test('an interrupted iOS transfer rejects although its promise never settles', async () => {
  mockTransfer(({ resumable }) => new Promise(() => resumable?.()));

  await expect(downloadFile(request)).rejects.toThrow('interrupted');
});
