import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from '../files';

const PARTIAL_SUFFIX = '.partial';
const BACKUP_SUFFIX = '.backup';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/**
 * An overwriting move deletes its target first on both platforms, so the old content stays in a
 * backup until the new file is in place. Every step is synchronous, so writes cannot interleave.
 */
function replaceFile(path: string, writeContent: (file: File) => void): void {
  const partialFile = getFile(path + PARTIAL_SUFFIX);
  partialFile.create({ intermediates: true, overwrite: true });
  writeContent(partialFile);
  const currentFile = getFile(path);
  if (currentFile.exists) currentFile.moveSync(getFile(path + BACKUP_SUFFIX), { overwrite: true });
  partialFile.moveSync(getFile(path));
  deleteIfPresent(getFile(path + BACKUP_SUFFIX));
}

/** Returns the backup when the process ended between the two moves of `replaceFile`. */
function getReadableFile(path: string): File {
  const file = getFile(path);
  const backupFile = getFile(path + BACKUP_SUFFIX);
  return !file.exists && backupFile.exists ? backupFile : file;
}

export const fileAdapter: FileAdapter = {
  async readText(path) {
    const file = getReadableFile(path);
    return file.exists ? file.textSync() : null;
  },
  async writeFile(path, content) {
    replaceFile(path, (file) => file.write(content));
  },
  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    replaceFile(path, (file) => source.copySync(file, { overwrite: true }));
    source.delete();
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    const names = directory
      .list()
      .map(({ name }) =>
        name.endsWith(BACKUP_SUFFIX) ? name.slice(0, -BACKUP_SUFFIX.length) : name,
      )
      .filter((name) => !name.endsWith(PARTIAL_SUFFIX));
    return [...new Set(names)];
  },
  async removePath(path) {
    deleteIfPresent(getFile(path + PARTIAL_SUFFIX));
    deleteIfPresent(getFile(path + BACKUP_SUFFIX));
    // `exists` is false for an entry of the other type.
    deleteIfPresent(getFile(path));
    deleteIfPresent(new Directory(Paths.document, path));
  },
  getUri: (path) => getReadableFile(path).uri,
  async getJpegUploadPart(path) {
    const file = getReadableFile(path);
    // React Native reports a missing upload as a network error, which callers would retry forever.
    if (!file.exists) throw new Error(`No file exists at path "${path}".`);
    // React Native's FormData streams a file from this descriptor, which the DOM types lack.
    return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  },
};
