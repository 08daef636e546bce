import type { Piece } from '@tactus/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../config/services';
import { uploadPdf } from '../data/uploads';
import { removeAbandonedPickedFiles } from '../platform/pickedFiles';
import { createUploadQueue } from './uploadQueue';

/** Creates the screen's upload queue. Unmounting cancels its transfers and releases its files. */
export function useUploadQueue({ classId, id: pieceId }: Piece) {
  const services = useServices();
  const [queue] = useState(() =>
    createUploadQueue((request, options) => uploadPdf(services, { ...request, classId, pieceId }, options)),
  );
  useEffect(() => {
    removeAbandonedPickedFiles();
    return queue.removeAllItems;
  }, [queue]);
  return { queue, items: useStore(queue.store, (state) => state.items) };
}
