import { useEffect } from 'react';

import { preloadPageImage } from '../platform/PageImage';
import { createReaderImageRequest, usePageImage } from './pageImages';
import { usePreference } from './preferences';
import type { SavedSheet } from './tables';

/** Loads the first page of a sheet that the user is likely to open next. Each takes about 18 MB of memory. */
export function FirstPagePreload({ savedSheet }: { savedSheet: SavedSheet }) {
  const [isInverted] = usePreference('isDarkPage');
  const { data: uri } = usePageImage(createReaderImageRequest(savedSheet, 0, isInverted));
  useEffect(() => {
    // After a failure, the reader loads the page itself.
    if (uri) preloadPageImage(uri).catch(() => {});
  }, [uri]);
  return null;
}
