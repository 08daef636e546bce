export interface TransferOptions {
  /** Receives the transferred share of the file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Stores PDFs by the keys that the server issues. */
export interface MediaStore {
  put(key: string, file: { uri: string }, options?: TransferOptions): Promise<void>;
  /** Returns a short-lived URL from which the file can be read. */
  getUrl(key: string): Promise<string>;
  /** Deletes the device's copy and, for a staging key, the upload. Only the server deletes a finalized file. */
  delete(key: string): Promise<void>;
  /** Returns the URI of the device's copy, which it downloads once. Returns null if the file does not exist. */
  getLocal(key: string): Promise<string | null>;
}

/** Files on the device, by relative path, and their transfer over HTTP. */
export interface DeviceFiles {
  getUri(path: string): Promise<string | null>;
  /** Stores the contents of a base64 `data:` URL or, in a browser, a `blob:` URL. */
  writeFromUrl(path: string, url: string): Promise<void>;
  /** Returns the size of a file, or of everything under a directory. */
  getByteSize(path: string): Promise<number>;
  /** Removes a file, or everything under a directory. */
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
  /** Resolves to the HTTP status. The file exists afterwards only if all of it arrived. */
  download(url: string, path: string, options: TransferOptions): Promise<number>;
  /** Sends a PDF with PUT and resolves to the HTTP status. */
  upload(url: string, fileUri: string, options: TransferOptions): Promise<number>;
}
