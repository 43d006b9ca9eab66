import { createDurableValue } from './disk';
import type { Fake, FakeProcess } from './FakeProcess';
import type { FileAdapter } from '../../frontend/src/adapters/files';

export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

export interface FileControls {
  listPaths(): string[];
  clear(): void;
  /** Simulates a full disk. */
  setWritesFailing(isFailing: boolean): void;
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function createFakeFiles(process: FakeProcess): Fake<FileAdapter, FileControls> {
  const base64ByPath = createDurableValue<Record<string, string>>(process.disk, 'files', {});
  let areWritesFailing = false;

  function listPaths(): string[] {
    return Object.keys(base64ByPath.get());
  }

  function readBytes(path: string): Uint8Array<ArrayBuffer> | null {
    const base64 = base64ByPath.get()[path];
    return base64 === undefined ? null : decodeBase64(base64);
  }

  function storeFile(path: string, base64: string): Promise<void> {
    return process.runWhileAlive(() => {
      if (areWritesFailing) throw new Error(`Cannot write path "${path}": the disk is full.`);
      base64ByPath.set({ ...base64ByPath.get(), [path]: base64 });
    });
  }

  return {
    adapter: {
      async readText(path) {
        const bytes = readBytes(path);
        return bytes && new TextDecoder().decode(bytes);
      },
      writeFile(path, content) {
        const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        return storeFile(path, encodeBase64(bytes));
      },
      async importFile(sourceUri, path) {
        if (!sourceUri.startsWith(JPEG_URI_PREFIX)) {
          throw new Error(`No file exists at sourceUri "${sourceUri}".`);
        }
        await storeFile(path, sourceUri.slice(JPEG_URI_PREFIX.length));
      },
      async listDirectory(path) {
        const entryNames = listPaths()
          .filter((filePath) => filePath.startsWith(`${path}/`))
          .map((filePath) => filePath.slice(path.length + 1).replace(/\/.*/, ''));
        return [...new Set(entryNames)];
      },
      removePath: (path) =>
        process.runWhileAlive(() => {
          const remainingFiles = Object.entries(base64ByPath.get()).filter(
            ([filePath]) => filePath !== path && !filePath.startsWith(`${path}/`),
          );
          base64ByPath.set(Object.fromEntries(remainingFiles));
        }),
      // Browsers detect a raster format from its bytes, so the JPEG prefix also serves a PNG.
      getUri: (path) => JPEG_URI_PREFIX + (base64ByPath.get()[path] ?? ''),
      async getJpegUploadPart(path) {
        const bytes = readBytes(path);
        if (!bytes) throw new Error(`No file exists at path "${path}".`);
        return new Blob([bytes], { type: 'image/jpeg' });
      },
    },
    controls: {
      listPaths,
      clear: () => base64ByPath.set({}),
      setWritesFailing(isFailing) {
        areWritesFailing = isFailing;
      },
    },
  };
}
