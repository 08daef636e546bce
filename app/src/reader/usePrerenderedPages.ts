import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../config/services';
import { prerenderPages } from '../offline/pageImages';
import type { SavedSheet } from '../offline/tables';
import { useIsDark } from '../theme';

/** Bounds the storage that a long score takes. Later pages are drawn ahead of the read line. */
const PRERENDERED_PAGE_COUNT = 24;

/** Lets the pages on screen load first. */
const START_DELAY_MS = 1000;

/** Draws a sheet's pages while the music is stopped, so that a jump finds its page ready. */
export function usePrerenderedPages(savedSheet: SavedSheet, isPlaying: boolean): void {
  const { mediaStore } = useServices();
  const client = useQueryClient();
  const isInverted = useIsDark();
  useEffect(() => {
    if (isPlaying) return undefined;
    const controller = new AbortController();
    const options = { pageCount: PRERENDERED_PAGE_COUNT, isInverted, signal: controller.signal };
    const timer = setTimeout(() => prerenderPages(mediaStore, client, savedSheet, options), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [client, isInverted, isPlaying, mediaStore, savedSheet]);
}
