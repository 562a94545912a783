/** react-native-fs in memory, with the rejections of its iOS implementation. */
export const fileContents = new Map<string, string>();
const directories = new Set<string>();

export const MODIFIED_AT = new Date('2027-03-10T08:30:00Z');

function getParentPath(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function hasPath(path: string) {
  return fileContents.has(path) || directories.has(path);
}

function readFile(path: string) {
  const content = fileContents.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

function copyFile(sourcePath: string, targetPath: string) {
  if (hasPath(targetPath) || !directories.has(getParentPath(targetPath))) {
    throw new Error(`Cannot create ${targetPath}`);
  }
  fileContents.set(targetPath, readFile(sourcePath));
}

export const fakeFileSystem = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists: async (path: string) => hasPath(path),
  readFile: async (path: string) => readFile(path),
  copyFile: async (source: string, target: string) => copyFile(source, target),

  async writeFile(path: string, content: string) {
    fileContents.set(path, content);
  },

  async moveFile(sourcePath: string, targetPath: string) {
    copyFile(sourcePath, targetPath);
    fileContents.delete(sourcePath);
  },

  async mkdir(path: string) {
    for (let parent = path; parent; parent = getParentPath(parent)) {
      directories.add(parent);
    }
  },

  async unlink(path: string) {
    if (!directories.delete(path)) {
      readFile(path);
    }
    for (const filePath of fileContents.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        fileContents.delete(filePath);
      }
    }
  },

  async stat(path: string) {
    return { size: Buffer.byteLength(fileContents.get(path)) };
  },
  async readDir(path: string) {
    if (!directories.has(path)) {
      throw new Error(`The folder ${path} does not exist`);
    }
    return [...directories, ...fileContents.keys()]
      .filter(entryPath => getParentPath(entryPath) === path)
      .map(entryPath => ({
        name: entryPath.slice(path.length + 1),
        mtime: MODIFIED_AT,
        isFile: () => fileContents.has(entryPath),
      }));
  },
};

export function resetFileSystem() {
  fileContents.clear();
  directories.clear();
}
