import { getItem } from '@tactus/core';
import { useEffect } from 'react';

import { preloadPageImage } from '../platform/PageImage';
import { usePageImage } from './pageImages';
import { usePreference } from './preferences';
import type { SavedSheet } from './tables';

/** Loads the first page of a sheet that the user is likely to open next. Each takes about 18 MB of memory. */
export function FirstPagePreload({ savedSheet: { sheet, pages } }: { savedSheet: SavedSheet }) {
  const [isInverted] = usePreference('isDarkPage');
  const { rotation } = getItem(pages, 0);
  const { data: uri } = usePageImage({
    storageKey: sheet.storageKey,
    pageIndex: 0,
    rotation,
    size: 'full',
    isInverted,
  });
  useEffect(() => {
    // After a failure, the reader loads the page itself.
    if (uri) preloadPageImage(uri).catch(() => {});
  }, [uri]);
  return null;
}
