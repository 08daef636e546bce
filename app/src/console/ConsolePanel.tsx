import type { LiveSession } from '@tactus/core';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Turtle from 'lucide-react-native/icons/turtle';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Notice } from '../components/Notice';
import { PreferenceChip } from '../components/PreferenceChip';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { listPieceParts, type ClassMusic } from '../data/classMusic';
import { BeatsField, StartField, TempoField } from '../transport/CueFields';
import { CueOptions } from '../transport/CueOptions';
import type { CueDialogs } from '../transport/useCueDialogs';
import { TapTempoButton } from './TapTempoButton';
import type { ConsoleControls } from './useConsoleControls';

interface ConsolePanelProps {
  session: LiveSession;
  music: ClassMusic;
  controls: ConsoleControls;
  dialogs: CueDialogs;
  /** Shown under the tempo card. */
  scoreButton: ReactNode;
  onSelectPiece: (pieceId: string) => void;
  onEnd: () => Promise<void>;
}

function TempoCard({ controls }: { controls: ConsoleControls }) {
  const getStepProps = (direction: 1 | -1) => ({
    isDisabled: !controls.canStepTempo(direction),
    onPress: () => controls.stepTempo(direction),
    style: styles.half,
  });
  return (
    <Card>
      <Row>
        <TempoField label="Tempo (BPM)" controls={controls} />
        <TapTempoButton onCommit={(tempoBpm) => controls.changeSettings({ tempoBpm })} />
      </Row>
      <Row>
        <Button label="Slower" icon={Turtle} variant="secondary" {...getStepProps(-1)} />
        <Button label="Faster" icon={Rabbit} variant="secondary" {...getStepProps(1)} />
      </Row>
      <Row>
        <StartField label="Start measure" controls={controls} onCommit={controls.changeStart} />
        <BeatsField controls={controls} />
      </Row>
    </Card>
  );
}

export function ConsolePanel({
  session,
  music,
  controls,
  dialogs,
  scoreButton,
  onSelectPiece,
  onEnd,
}: ConsolePanelProps) {
  const [isEnding, setIsEnding] = useState(false);
  const hasReadyPart = listPieceParts(music, session.pieceId).some((part) => part.setupComplete);
  return (
    <>
      <TempoCard controls={controls} />
      {controls.roadmapError && (
        <Notice
          tone="warning"
          message={`Fix this piece's roadmap before you play. ${controls.roadmapError.message}`}
        />
      )}
      {!hasReadyPart && (
        <Notice
          tone="warning"
          message="Students see no read line until you add and set up this piece's parts."
        />
      )}
      {scoreButton}
      <CueOptions controls={controls} dialogs={dialogs}>
        <PreferenceChip label="Click" name="hasConsoleClick" />
      </CueOptions>
      {music.pieces.length > 1 && (
        <Section title="Piece">
          <Row role="radiogroup" aria-label="Piece">
            {music.pieces.map(({ id, title }) => (
              <Chip
                key={id}
                role="radio"
                label={title}
                isSelected={id === session.pieceId}
                onPress={() => id !== session.pieceId && onSelectPiece(id)}
              />
            ))}
          </Row>
        </Section>
      )}
      <Button label="End session" variant="dangerLink" onPress={() => setIsEnding(true)} />
      {isEnding && (
        <ConfirmDialog
          title="End the session?"
          message="Everyone's read line stops, and the class is no longer live."
          confirmLabel="End for everyone"
          onConfirm={onEnd}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 120 },
});
