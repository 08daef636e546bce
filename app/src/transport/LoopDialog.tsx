import { findLoopRange, type MeasureRange } from '@tactus/core';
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
  const createLoop = (firstMeasure: number) => ({
    from: firstMeasure,
    to: chosenTo ?? Math.min(firstMeasure + DEFAULT_LOOP_MEASURES - 1, piece.lastMeasure),
  });
  const isPlayable = (range: MeasureRange) => findLoopRange(order, range, 0) !== undefined;
  const loop = createLoop(from);

  function startLoop(range: MeasureRange): void {
    if (!isPlayable(range)) return;
    controls.changeLoop(range);
    onClose();
  }

  return (
    <Dialog title="Loop" onClose={onClose}>
      <Row>
        <MeasureField
          label="First measure"
          piece={piece}
          measure={from}
          onCommit={setFrom}
          onSubmit={(measure) => startLoop(createLoop(measure))}
        />
        <MeasureField
          label="Last measure"
          piece={piece}
          measure={loop.to}
          onCommit={setChosenTo}
          onSubmit={(to) => startLoop({ from, to })}
        />
      </Row>
      <Button label="Set loop" requiresValidFields onPress={() => startLoop(loop)} />
      {!isPlayable(loop) && (
        <Notice tone="danger" message="The last measure must be played after the first." />
      )}
    </Dialog>
  );
}
