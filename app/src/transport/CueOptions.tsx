import { getFirstMeasure, getPrintedNumber, type CueSettings } from '@tactus/core';
import type { ReactNode } from 'react';

import { Chip } from '../components/Chip';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { describeLoop } from './status';
import type { CueControls } from './useCueControls';
import type { CueDialogs } from './useCueDialogs';

interface CueOptionsProps {
  controls: CueControls;
  dialogs: CueDialogs;
  /** Called before a jump or another dialog, so that a dialog that holds these options can close. */
  onLeave?: () => void;
  /** Further option chips. */
  children: ReactNode;
}

/** The "Jump to" and "Options" sections of the console and of practice. */
export function CueOptions({ controls, dialogs, onLeave, children }: CueOptionsProps) {
  const { roadmap } = controls.piece;
  const { countInBars, loop } = controls.settings;
  const marks = [...(roadmap.marks ?? [])].sort((left, right) => left.measure - right.measure);
  const setCountIn = (bars: CueSettings['countInBars']) => controls.changeSettings({ countInBars: bars });

  function leaveAndRun(action: () => void): void {
    onLeave?.();
    action();
  }

  return (
    <>
      <Section title="Jump to">
        <Row>
          <Chip
            label="Top"
            onPress={() => leaveAndRun(() => controls.jumpTo({ measure: getFirstMeasure(roadmap), pass: 1 }))}
          />
          {marks.map(({ measure, label }, index) => (
            <Chip
              key={index}
              label={`${label} · ${getPrintedNumber(roadmap, measure)}`}
              onPress={() => leaveAndRun(() => dialogs.chooseMeasure(measure))}
            />
          ))}
          <Chip
            label="Measure…"
            onPress={() => leaveAndRun(() => dialogs.openJump(controls.start.measure))}
          />
        </Row>
      </Section>
      <Section title="Options">
        <Row>
          <Chip
            role="switch"
            label="Count-in"
            isSelected={countInBars > 0}
            onPress={() => setCountIn(countInBars > 0 ? 0 : 1)}
          />
          {countInBars > 0 && (
            <Chip
              role="switch"
              label="Two bars"
              isSelected={countInBars === 2}
              onPress={() => setCountIn(countInBars === 2 ? 1 : 2)}
            />
          )}
          {children}
          <Chip
            role="switch"
            label={loop ? describeLoop(roadmap, loop) : 'Loop'}
            isSelected={loop !== null}
            onPress={() => (loop ? controls.changeLoop(null) : leaveAndRun(dialogs.openLoop))}
          />
        </Row>
      </Section>
    </>
  );
}
