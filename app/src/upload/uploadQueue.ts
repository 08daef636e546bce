import type { Rotation } from '@tactus/core';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { createStore } from 'zustand';

import type { UploadOptions, UploadRequest } from '../data/uploads';
import { releasePickedFile, type PickedFile } from '../platform/pickedFiles';
import { inspectFile } from './inspectFile';
import { createOutputDrafts, createUploadOutput, type FixedTarget, type OutputDraft } from './outputs';
import { findScannedParts } from './scannedParts';

const UPLOAD_CONCURRENCY = 3;

export interface UploadItem {
  requestId: string;
  file: PickedFile;
  /** A failed or cancelled upload returns to `editing`. */
  status: 'inspecting' | 'refused' | 'editing' | 'uploading' | 'finalizing' | 'uploaded';
  pageCount: number;
  outputs: OutputDraft[];
  /** True while a scan is being searched for its parts. */
  isSearching: boolean;
  /** The rotation of each page that has been searched. */
  pageRotations: Rotation[];
  /** The transferred share of the file, from 0 to 1. */
  progress: number;
  error: unknown;
  /** True once the server has been asked for the sheets, which may then exist even if the request failed. */
  isFinalizeRequested: boolean;
}

type UploadFile = (
  request: Omit<UploadRequest, 'classId' | 'pieceId'>,
  options: UploadOptions,
) => Promise<void>;

function createItem(file: PickedFile): UploadItem {
  return {
    requestId: randomUUID(),
    file,
    status: 'inspecting',
    pageCount: 0,
    outputs: [],
    isSearching: false,
    pageRotations: [],
    progress: 0,
    error: null,
    isFinalizeRequested: false,
  };
}

/** Holds the picked files of one screen. Each file is inspected and uploaded independently of the others. */
export function createUploadQueue(uploadFile: UploadFile) {
  const store = createStore<{ items: UploadItem[] }>(() => ({ items: [] }));
  /** The latest attempt to upload each item, by request ID. */
  const attempts = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  // The viewer holds one document open at a time.
  const runInspection = pLimit(1);
  const runPartSearch = pLimit(1);
  const runUpload = pLimit(UPLOAD_CONCURRENCY);

  function updateItem({ requestId }: UploadItem, changes: Partial<UploadItem>): void {
    store.setState(({ items }) => ({
      items: items.map((item) => (item.requestId === requestId ? { ...item, ...changes } : item)),
    }));
  }

  /** Splits a scan into its parts, unless the instructor edits, uploads or removes it first. */
  async function splitScan(item: UploadItem): Promise<void> {
    const proposals = await findScannedParts(item.file, item.pageCount, {
      isNeeded: () =>
        !attempts.has(item.requestId) &&
        store.getState().items.some(({ outputs }) => outputs === item.outputs),
      onProgress: (pages) => updateItem(item, { pageRotations: pages.map((page) => page.rotation) }),
    });
    if (proposals.length > 1)
      updateItem(item, { outputs: createOutputDrafts(proposals, item.pageCount, null) });
    updateItem(item, { isSearching: false });
  }

  async function inspectItem(item: UploadItem, target: FixedTarget | null): Promise<void> {
    try {
      const { pageCount, proposals, hasPrintedNames } = await runInspection(() => inspectFile(item.file));
      const outputs = createOutputDrafts(proposals, pageCount, target);
      const needsSearch = !target && !hasPrintedNames && pageCount > 1;
      updateItem(item, { status: 'editing', pageCount, outputs, isSearching: needsSearch });
      if (needsSearch) await runPartSearch(() => splitScan({ ...item, pageCount, outputs }));
    } catch (error) {
      updateItem(item, { status: 'refused', error });
      releasePickedFile(item.file);
    }
  }

  async function transferItem(item: UploadItem, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const { requestId, file } = item;
    const outputs = item.outputs.map((output) => createUploadOutput(output, item.pageCount));
    try {
      await uploadFile(
        { requestId, file, outputs },
        {
          signal,
          onProgress: (progress) => updateItem(item, { progress }),
          onFinalize: () =>
            updateItem(item, { status: 'finalizing', progress: 1, isFinalizeRequested: true }),
        },
      );
    } catch (error) {
      if (!signal.aborted) updateItem(item, { status: 'editing', error });
      return;
    }
    updateItem(item, { status: 'uploaded' });
    releasePickedFile(file);
  }

  function uploadItem(item: UploadItem): Promise<void> {
    const controller = new AbortController();
    updateItem(item, { status: 'uploading', progress: 0, error: null });
    // A cancelled attempt deletes the staging file that the next one writes, so it has to end first.
    const previousCompletion = attempts.get(item.requestId)?.completion ?? Promise.resolve();
    const completion = previousCompletion.then(() => runUpload(() => transferItem(item, controller.signal)));
    attempts.set(item.requestId, { controller, completion });
    return completion;
  }

  function removeItem({ requestId, file }: UploadItem): void {
    attempts.get(requestId)?.controller.abort();
    store.setState(({ items }) => ({ items: items.filter((item) => item.requestId !== requestId) }));
    releasePickedFile(file);
  }

  return {
    store,
    removeItem,
    removeAllItems: () => store.getState().items.forEach(removeItem),
    setOutputs: (item: UploadItem, outputs: OutputDraft[]) => updateItem(item, { outputs }),

    async addFiles(files: readonly PickedFile[], target: FixedTarget | null): Promise<void> {
      const newItems = files.map(createItem);
      store.setState(({ items }) => ({ items: [...items, ...newItems] }));
      await Promise.all(newItems.map((item) => inspectItem(item, target)));
    },

    async uploadItems(): Promise<void> {
      const editedItems = store.getState().items.filter((item) => item.status === 'editing');
      await Promise.all(editedItems.map(uploadItem));
    },

    cancelUpload(item: UploadItem): void {
      attempts.get(item.requestId)?.controller.abort();
      updateItem(item, { status: 'editing' });
    },
  };
}
