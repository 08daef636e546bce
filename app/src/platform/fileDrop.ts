import { fromEvent, type FileWithPath } from 'file-selector';
import { Platform } from 'react-native';

import type { PickedFile } from './pickedFiles';

export const SUPPORTS_FILE_DROP = Platform.OS === 'web';

export interface FileDropListener {
  onDragChange: (isDragging: boolean) => void;
  onDrop: (files: Promise<PickedFile[]>) => void;
}

/** A directory contributes only its PDFs. A file dropped by itself is kept, so that it gets a refusal. */
function isUploadCandidate({ name, path = name }: FileWithPath): boolean {
  const isInDirectory = path.split('/').length > 2;
  return !isInDirectory || /^[^.].*\.pdf$/i.test(name);
}

async function readDroppedFiles(event: DragEvent): Promise<PickedFile[]> {
  const entries = await fromEvent(event);
  return entries
    .filter((entry) => entry instanceof File)
    .filter(isUploadCandidate)
    .map((file) => ({ name: file.name, uri: URL.createObjectURL(file), byteSize: file.size }));
}

/** Reports files and directories dropped anywhere on the window. Returns the unsubscribe function. */
export function subscribeToFileDrop({ onDragChange, onDrop }: FileDropListener): (() => void) | undefined {
  if (!SUPPORTS_FILE_DROP) return undefined;

  function handleDragEvent(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onDragChange(event.type === 'dragover');
    if (event.type === 'drop') onDrop(readDroppedFiles(event));
  }

  const subscription = new AbortController();
  for (const eventType of ['dragover', 'dragleave', 'drop'] as const) {
    window.addEventListener(eventType, handleDragEvent, { signal: subscription.signal });
  }
  return () => subscription.abort();
}
