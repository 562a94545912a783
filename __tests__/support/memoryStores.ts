import { Buffer } from 'buffer';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: jest.fn(async () => [...values.keys()]),
    getMany: jest.fn(async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async (entries: Record<string, string>) => {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    }),
    removeMany: jest.fn(async (keys: string[]) => {
      keys.forEach(key => values.delete(key));
    }),
  };
}

export function createMemoryTokenStore() {
  let storedValue: string | null = null;
  return {
    read: jest.fn(async () => storedValue),
    write: jest.fn(async (value: string) => {
      storedValue = value;
    }),
    clear: jest.fn(async () => {
      storedValue = null;
    }),
  };
}

/** A temporary file's `uri` stands for its content. Downloads use `fetchFile`. */
export function createMemoryFileStore(
  fetchFile = (request: Request) => fetch(request),
) {
  const contents = new Map<string, string>();
  const readContent = (path: string) => {
    if (!contents.has(path)) {
      throw new Error(`no file at ${path}`);
    }
    return contents.get(path);
  };
  return {
    contents,
    moveIn: jest.fn(async ({ uri }, path) => {
      contents.set(path, uri);
    }),
    exists: jest.fn(async path => contents.has(path)),
    remove: jest.fn(async path => {
      contents.delete(path);
    }),
    list: jest.fn(async directoryPath =>
      [...contents.keys()]
        .filter(path => path.startsWith(`${directoryPath}/`))
        .map(path => ({ name: path.split('/').pop(), modifiedAt: new Date() })),
    ),
    getByteCount: jest.fn(async path => Buffer.byteLength(readContent(path))),
    readBase64: jest.fn(async path =>
      Buffer.from(readContent(path)).toString('base64'),
    ),
    getUri: jest.fn(async path => `file:///documents/${path}`),
    appendToFormData: jest.fn(async (formData, fieldName, { path }) => {
      formData.append(fieldName, readContent(path));
    }),
    download: jest.fn(async ({ url, headers }) => {
      const response = await fetchFile(new Request(url, { headers }));
      return {
        status: response.status,
        contentType: response.headers.get('Content-Type'),
        file: { uri: await response.text() },
      };
    }),
  };
}
