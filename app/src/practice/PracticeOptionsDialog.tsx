import { clampTempo, LIMITS } from '@tactus/core';

import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { Dialog } from '../components/Dialog';
import { NumberField } from '../components/NumberField';
import { PreferenceChip } from '../components/PreferenceChip';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { BeatsField } from '../transport/CueFields';
import { CueOptions } from '../transport/CueOptions';
import type { CueControls } from '../transport/useCueControls';
import type { CueDialogs } from '../transport/useCueDialogs';
import type { Practice } from './practiceStore';

const DEFAULT_INCREMENT_BPM = 5;
const MAX_INCREMENT_BPM = 40;
const DEFAULT_GOAL_MARGIN_BPM = 20;

interface PracticeOptionsDialogProps {
  practice: Practice;
  controls: CueControls;
  dialogs: CueDialogs;
  onClose: () => void;
}

function SpeedTrainerOptions({
  practice,
  controls,
}: Pick<PracticeOptionsDialogProps, 'practice' | 'controls'>) {
  const { speedTrainer, setSpeedTrainer } = practice;
  const { loop, tempoBpm } = controls.settings;
  const defaultTrainer = {
    incrementBpm: DEFAULT_INCREMENT_BPM,
    goalBpm: clampTempo(tempoBpm + DEFAULT_GOAL_MARGIN_BPM),
  };
  if (!loop) return <AppText color="muted">Set a loop, and the tempo can rise each time round.</AppText>;
  return (
    <>
      <Row>
        <Chip
          role="switch"
          label="Speed up each time"
          isSelected={speedTrainer !== null}
          onPress={() => setSpeedTrainer(speedTrainer ? null : defaultTrainer)}
        />
      </Row>
      {speedTrainer && (
        <Row>
          <NumberField
            label="Add (BPM)"
            value={speedTrainer.incrementBpm}
            minimum={1}
            maximum={MAX_INCREMENT_BPM}
            onCommit={(incrementBpm) => setSpeedTrainer({ ...speedTrainer, incrementBpm })}
          />
          <NumberField
            label="Goal (BPM)"
            value={speedTrainer.goalBpm}
            minimum={tempoBpm}
            maximum={LIMITS.maxTempoBpm}
            onCommit={(goalBpm) => setSpeedTrainer({ ...speedTrainer, goalBpm })}
          />
        </Row>
      )}
    </>
  );
}

export function PracticeOptionsDialog({ practice, controls, dialogs, onClose }: PracticeOptionsDialogProps) {
  return (
    <Dialog title="Practice options" isTopAligned onClose={onClose}>
      <CueOptions controls={controls} dialogs={dialogs} onLeave={onClose}>
        <PreferenceChip label="Click" name="hasPracticeClick" />
      </CueOptions>
      <Row>
        <BeatsField controls={controls} />
      </Row>
      <Section title="Speed trainer">
        <SpeedTrainerOptions practice={practice} controls={controls} />
      </Section>
    </Dialog>
  );
}
