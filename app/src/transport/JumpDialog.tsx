import { listOccurrenceIndexes, type MeasureOccurrence } from '@tactus/core';
import { useState } from 'react';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { formatOrdinal } from '../components/format';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { MeasureField } from './MeasureField';
import type { CueControls } from './useCueControls';

const PASS_NAMES = ['First', 'Second', 'Third', 'Fourth'];

interface JumpDialogProps {
  controls: CueControls;
  initialMeasure: number;
  onClose: () => void;
}

/** Asks for a measure and, if it is played more than once, for which time. */
export function JumpDialog({ controls, initialMeasure, onClose }: JumpDialogProps) {
  const [measure, setMeasure] = useState(initialMeasure);
  const indexes = listOccurrenceIndexes(controls.order, measure);

  function jumpAndClose(target: MeasureOccurrence): void {
    controls.jumpTo(target);
    onClose();
  }

  function submitMeasure(typedMeasure: number): void {
    const isPlayedOnce = listOccurrenceIndexes(controls.order, typedMeasure).length === 1;
    if (isPlayedOnce) jumpAndClose({ measure: typedMeasure, pass: 1 });
  }

  return (
    <Dialog title="Jump to" isTopAligned onClose={onClose}>
      <Row>
        <MeasureField
          label="Measure"
          piece={controls.piece}
          measure={measure}
          onCommit={setMeasure}
          onSubmit={submitMeasure}
        />
      </Row>
      {indexes.length === 0 && <Notice tone="warning" message="The roadmap skips this measure." />}
      {indexes.map((_, passIndex) => (
        <Button
          // A press on Go that commits a repeated measure is cancelled, so that the choice is shown.
          key={`${passIndex} of ${indexes.length}`}
          label={
            indexes.length === 1 ? 'Go' : `${PASS_NAMES[passIndex] ?? formatOrdinal(passIndex + 1)} time`
          }
          variant={passIndex === 0 ? 'primary' : 'secondary'}
          requiresValidFields
          onPress={() => jumpAndClose({ measure, pass: passIndex + 1 })}
        />
      ))}
    </Dialog>
  );
}
