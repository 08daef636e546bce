import { LIMITS, type MeasureOccurrence } from '@tactus/core';

import { NumberField } from '../components/NumberField';
import { MeasureField } from './MeasureField';
import type { CueControls } from './useCueControls';

/** Debounces a stepper, so that consecutive presses send one cue. */
const STEP_DELAY_MS = 500;

export function TempoField({ label, controls }: { label: string; controls: CueControls }) {
  return (
    <NumberField
      label={label}
      value={controls.settings.tempoBpm}
      minimum={LIMITS.minTempoBpm}
      maximum={LIMITS.maxTempoBpm}
      stepDelayMs={STEP_DELAY_MS}
      onCommit={(tempoBpm) => controls.changeSettings({ tempoBpm })}
    />
  );
}

/** Absent when the roadmap gives the opening meter, which overrides this value. */
export function BeatsField({ controls }: { controls: CueControls }) {
  if (controls.piece.roadmap.meters?.some(({ measure, once }) => measure <= 1 && !once)) return null;
  return (
    <NumberField
      label="Beats per measure"
      value={controls.settings.beatsPerMeasure}
      minimum={1}
      maximum={LIMITS.beatsPerMeasure}
      stepDelayMs={STEP_DELAY_MS}
      onCommit={(beatsPerMeasure) => controls.changeSettings({ beatsPerMeasure })}
    />
  );
}

interface StartFieldProps {
  label: string;
  controls: CueControls;
  onCommit: (start: MeasureOccurrence) => void;
}

export function StartField({ label, controls, onCommit }: StartFieldProps) {
  return (
    <MeasureField
      label={label}
      piece={controls.piece}
      measure={controls.start.measure}
      playedMeasures={controls.order}
      stepDelayMs={STEP_DELAY_MS}
      onCommit={(measure) => onCommit({ measure, pass: 1 })}
    />
  );
}
