import { fetch } from 'expo/fetch';
import { Directory, File, Paths } from 'expo-file-system';

import type { DeviceFiles } from '../config/mediaStore';
import { streamWithProgress } from './streamWithProgress';

/** Holds the viewer page and the stored files, because iOS grants a WebView read access to one directory. */
export function getViewerDirectory(): Directory {
  return new Directory(Paths.document, 'tactus');
}

const getFile = (path: string) => new File(getViewerDirectory(), 'files', path);
const getDirectory = (path: string) => new Directory(getViewerDirectory(), 'files', path);

function getEntry(path: string): File | Directory {
  return Paths.info(getDirectory(path).uri).isDirectory ? getDirectory(path) : getFile(path);
}

/** Writes under a temporary name first, so that an interrupted write never leaves a partial file at `path`. */
async function writeAtomically(path: string, write: (file: File) => Promise<void> | void): Promise<void> {
  const partialFile = getFile(`${path}.partial`);
  partialFile.create({ intermediates: true, overwrite: true });
  try {
    await write(partialFile);
  } catch (error) {
    partialFile.delete();
    throw error;
  }
  await partialFile.move(getFile(path), { overwrite: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: DeviceFiles = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  writeFromUrl: (path, dataUrl) =>
    writeAtomically(path, (file) =>
      file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' }),
    ),

  getByteSize: async (path) => getEntry(path).size ?? 0,
  remove: async (path) => deleteIfPresent(getEntry(path)),
  removeAll: async () => deleteIfPresent(getDirectory('')),

  async download(url, path, { onProgress, signal }) {
    const response = await fetch(url, { signal });
    if (response.ok) {
      // expo/fetch never ends or aborts a body whose connection failed before its first read.
      await writeAtomically(path, (file) =>
        streamWithProgress(response, onProgress)?.pipeTo(file.writableStream(), { signal }),
      );
    }
    return response.status;
  },

  async upload(url, fileUri, { onProgress, signal }) {
    const { status } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'application/pdf' },
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      signal,
    });
    return status;
  },
};
