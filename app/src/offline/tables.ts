// Everything that the app keeps in AsyncStorage, apart from the cached records of `QueryProvider`.
import type { Marking, PageLayout, Piece } from '@tactus/core';
import type { PageSize } from '@tactus/viewer/protocol';

import type { Sheet } from '../data/sheets';
import { createDeviceTable } from './deviceStorage';

/** All that the reader needs to play a sheet offline, apart from its files. */
export interface SavedSheet {
  sheet: Sheet;
  piece: Piece;
  pages: PageLayout[];
  /** Sizes before the layout's rotations. */
  pageSizes: PageSize[];
}

export interface PracticeState {
  partId: string;
  tempoBpm: number;
  lastMeasure: number;
}

export interface MarkingChange {
  marking: Marking;
  isDeletion: boolean;
}

// By sheet ID.
export const savedSheets = createDeviceTable<SavedSheet>('sheets');
export const practiceStates = createDeviceTable<PracticeState>('practice');
export const syncedMarkings = createDeviceTable<Marking[]>('markings');

/** Changes that the server has not acknowledged, by marking ID. */
export const unsyncedMarkings = createDeviceTable<MarkingChange>('unsyncedMarkings');

/** By preference name. */
export const preferences = createDeviceTable<boolean>('preferences');

export const ALL_TABLES = [savedSheets, practiceStates, syncedMarkings, unsyncedMarkings, preferences];
