import type { TransferOptions } from '../config/mediaStore';

/** Returns the response's body as a stream that reports how much of it has been read. */
export function streamWithProgress(
  response: Pick<Response, 'body' | 'headers'>,
  onProgress: TransferOptions['onProgress'],
) {
  const totalBytes = Number(response.headers.get('Content-Length'));
  let receivedBytes = 0;
  return response.body?.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.byteLength;
        onProgress?.(Math.min(1, receivedBytes / totalBytes));
        controller.enqueue(chunk);
      },
    }),
  );
}
