/**
 * Files in the app's document directory. Every `path` is relative to it, because iOS moves that
 * directory when the app is updated. Writes are atomic and create missing parent directories.
 */
export interface FileAdapter {
  /** Resolves to null when the file is absent. */
  readText(path: string): Promise<string | null>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Moves a temporary file, such as a picked photo, into the document directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to the entry names, or to an empty list when the directory is absent. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. An absent path is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns a URI for `Image`. */
  getUri(path: string): string;
  /** Resolves to the value that `FormData.append` accepts for this JPEG file. */
  getJpegUploadPart(path: string): Promise<Blob>;
}
