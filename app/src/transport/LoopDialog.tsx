import { findLoopRange } from '@tactus/core';
import { useState } from 'react';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { MeasureField } from './MeasureField';
import type { CueControls } from './useCueControls';

const DEFAULT_LOOP_MEASURES = 4;

export function LoopDialog({ controls, onClose }: { controls: CueControls; onClose: () => void }) {
  const { piece, order, start } = controls;
  const [from, setFrom] = useState(start.measure);
  const [chosenTo, setChosenTo] = useState<number>();
  const to = chosenTo ?? Math.min(from + DEFAULT_LOOP_MEASURES - 1, piece.lastMeasure);
  const isPlayable = findLoopRange(order, { from, to }, 0) !== undefined;

  function startLoop(): void {
    if (!isPlayable) return;
    controls.changeLoop({ from, to });
    onClose();
  }

  return (
    <Dialog title="Loop" onClose={onClose}>
      <Row>
        <MeasureField label="First measure" piece={piece} measure={from} onCommit={setFrom} />
        <MeasureField label="Last measure" piece={piece} measure={to} onCommit={setChosenTo} />
      </Row>
      <Button label="Set loop" requiresValidFields onPress={startLoop} />
      {!isPlayable && <Notice tone="danger" message="The last measure must be played after the first." />}
    </Dialog>
  );
}
