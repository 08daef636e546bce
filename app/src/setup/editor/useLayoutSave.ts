import type { LayoutBase } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../config/services';
import { saveLayout, type Layout, type LayoutEdit } from '../../data/layouts';
import { useRequestIds } from '../../data/requestIds';
import type { Sheet } from '../../data/sheets';

/** An edit, with the draft's revision and the sheet's layout version at the time of the request. */
interface SaveRequest {
  edit: LayoutEdit;
  revision: number;
  previousVersion: string | null;
}

/**
 * Saves a draft, unless the sheet has changed since the editor opened or last saved.
 * @param sheet the sheet as its listener last reported it.
 * @param revision the draft's revision.
 */
export function useLayoutSave(sheet: Sheet, revision: number) {
  const { functions } = useServices();
  const addRequestId = useRequestIds();
  const { layoutVersion, beatsPerMeasure } = sheet;
  const currentBase: LayoutBase = { layoutVersion, beatsPerMeasure };
  const [draftBase, setDraftBase] = useState(currentBase);
  const mutation = useMutation({
    mutationFn: ({ edit }: SaveRequest) => saveLayout(functions, sheet, edit),
    onSuccess: (_, { edit }) =>
      setDraftBase({ layoutVersion: edit.requestId, beatsPerMeasure: edit.settings.beatsPerMeasure }),
  });

  function sendLayout(layout: Layout, base: LayoutBase): void {
    mutation.mutate({ edit: addRequestId({ ...layout, base }), revision, previousVersion: layoutVersion });
  }

  // An edit made while the save was in flight is still unsaved.
  const isSaved = mutation.isSuccess && mutation.variables.revision === revision;
  const hasNewerLayout = sheet.setupComplete && layoutVersion !== draftBase.layoutVersion;
  return {
    mutation,
    isSaved,
    /** True once the sheet's listener has also reported the save, before or after the response. */
    isPublished:
      isSaved &&
      (layoutVersion === mutation.variables.edit.requestId ||
        layoutVersion !== mutation.variables.previousVersion),
    isOutdated: hasNewerLayout || beatsPerMeasure !== draftBase.beatsPerMeasure,
    submitLayout: (layout: Layout) => sendLayout(layout, draftBase),
    overwriteLayout(layout: Layout): void {
      setDraftBase(currentBase);
      sendLayout(layout, currentBase);
    },
  };
}
