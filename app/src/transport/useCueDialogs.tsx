import { listOccurrenceIndexes } from '@tactus/core';
import { useState } from 'react';

import { JumpDialog } from './JumpDialog';
import { LoopDialog } from './LoopDialog';
import type { CueControls } from './useCueControls';

export type CueDialogs = ReturnType<typeof useCueDialogs>;

/** Opens the jump and loop dialogs. The screen renders `element`. */
export function useCueDialogs(controls: CueControls) {
  const [dialog, setDialog] = useState<{ type: 'jump'; measure: number } | { type: 'loop' }>();
  const closeDialog = () => setDialog(undefined);
  const openJump = (measure: number) => setDialog({ type: 'jump', measure });

  return {
    openJump,
    openLoop: () => setDialog({ type: 'loop' }),
    /** Jumps at once, unless the measure is played more than once. */
    chooseMeasure(measure: number): void {
      if (listOccurrenceIndexes(controls.order, measure).length === 1) controls.jumpTo({ measure, pass: 1 });
      else openJump(measure);
    },
    element:
      dialog?.type === 'jump' ? (
        <JumpDialog controls={controls} initialMeasure={dialog.measure} onClose={closeDialog} />
      ) : (
        dialog && <LoopDialog controls={controls} onClose={closeDialog} />
      ),
  };
}
