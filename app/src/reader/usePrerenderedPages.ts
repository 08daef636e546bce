import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../config/services';
import { prerenderPages } from '../offline/pageImages';
import type { SavedSheet } from '../offline/tables';
import { useIsDark } from '../theme';

/** Bounds the storage that the unread pages of a long score take. */
const STOPPED_PAGE_COUNT = 24;

/** Three spreads of two pages, so that a turn mounts tiles whose pictures are ready. */
const PLAYING_PAGE_COUNT = 6;

/** Lets the pages on screen load first. */
const START_DELAY_MS = 1000;

/** Draws the pages from `firstPageIndex` on, so that a turn or a jump finds its page ready. */
export function usePrerenderedPages(
  savedSheet: SavedSheet,
  firstPageIndex: number,
  isPlaying: boolean,
): void {
  const { mediaStore } = useServices();
  const client = useQueryClient();
  const isInverted = useIsDark();
  useEffect(() => {
    const controller = new AbortController();
    const pageCount = isPlaying ? PLAYING_PAGE_COUNT : STOPPED_PAGE_COUNT;
    const options = { firstPageIndex, pageCount, isInverted, signal: controller.signal };
    const timer = setTimeout(() => prerenderPages(mediaStore, client, savedSheet, options), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [client, firstPageIndex, isInverted, isPlaying, mediaStore, savedSheet]);
}
