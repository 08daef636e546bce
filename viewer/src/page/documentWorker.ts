import { createBirpc } from 'birpc';

import type { DocumentMethods } from '../protocol';
import type { PageMethods } from '../worker/main';

/** Created on load: copying megabytes of source would drop frames if the worker first started during play. */
const workerUrl = URL.createObjectURL(
  new Blob([document.getElementById('worker-source')?.textContent ?? ''], { type: 'text/javascript' }),
);

/** Uses XMLHttpRequest because `fetch` rejects `file:` URIs. */
function readFile(fileUri: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', fileUri);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Failed to read fileUri ${fileUri}`));
    request.send();
  });
}

/** Starts the worker that parses, draws and analyses PDFs, so that none of it delays a frame or a click. */
export function startDocumentWorker() {
  // A classic worker from a blob, because module workers fail on `file:` pages.
  const worker = new Worker(workerUrl);
  const { port1: pagePort, port2: workerPort } = new MessageChannel();
  worker.postMessage({}, [workerPort]);
  return createBirpc<DocumentMethods, PageMethods>(
    { readFile },
    {
      post: (message) => pagePort.postMessage(message),
      on: (receive) => (pagePort.onmessage = ({ data }) => receive(data)),
      timeout: -1,
    },
  );
}
