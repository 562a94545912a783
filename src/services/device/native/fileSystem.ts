import RNFS from 'react-native-fs';

const FILE_SCHEME = 'file://';

/** Resolved on each use, because an iOS update can move the app's container. */
export function resolveDocumentPath(relativePath: string): string {
  return `${RNFS.DocumentDirectoryPath}/${relativePath}`;
}

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + encodeURI(absolutePath);
}

/** react-native-fs strips the scheme of a URI, but does not decode it. */
export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export async function assertFileExists(absolutePath: string): Promise<void> {
  if (!(await RNFS.exists(absolutePath))) {
    throw new Error(`File does not exist: ${absolutePath}`);
  }
}

/** Removes a file or a directory tree. `unlink` rejects for an absent path. */
export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}
