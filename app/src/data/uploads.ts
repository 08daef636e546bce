import type { UploadOutput } from '@tactus/core';

import type { Services } from '../config/services';
import { callFunction } from './callables';

export interface UploadRequest {
  /** Constant across the retries of one file, so that the server creates its sheets once. */
  requestId: string;
  classId: string;
  pieceId: string;
  file: { uri: string; byteSize: number };
  outputs: UploadOutput[];
}

export interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  /** Called when the file has been transferred. After this, `signal` has no effect. */
  onFinalize: () => void;
}

/** Uploads a PDF and has the server turn it into sheets. When `signal` aborts it, no sheet is created. */
export async function uploadPdf(
  { functions, mediaStore }: Services,
  { requestId, classId, pieceId, file, outputs }: UploadRequest,
  { signal, onProgress, onFinalize }: UploadOptions,
): Promise<void> {
  const { byteSize } = file;
  const { stagingKey } = await callFunction(functions, 'beginUpload', { requestId, classId, byteSize });
  try {
    await mediaStore.put(stagingKey, file, { signal, onProgress });
    if (signal.aborted) throw new Error(`The upload with requestId ${requestId} was aborted`);
  } catch (error) {
    // If this deletion fails, the server's scheduled cleanup removes the staging file.
    if (signal.aborted) await Promise.allSettled([mediaStore.delete(stagingKey)]);
    throw error;
  }
  onFinalize();
  await callFunction(functions, 'finalizeUpload', { stagingKey, pieceId, outputs });
}
