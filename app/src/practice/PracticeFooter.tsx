import type { BarTable } from '@tactus/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { useCommitFields } from '../components/FieldScope';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Touchable } from '../components/Touchable';
import { createStyles, RADIUS, SIZE } from '../theme';
import { StartField, TempoField } from '../transport/CueFields';
import type { Playhead } from '../transport/playhead';
import { Readout } from '../transport/Readout';
import type { CueControls } from '../transport/useCueControls';

interface PracticeFooterProps {
  controls: CueControls;
  playhead: Playhead;
  table: BarTable;
  overrideMessage?: string;
}

export function PracticeFooter({ controls, ...readoutProps }: PracticeFooterProps) {
  const styles = useStyles();
  const commitFields = useCommitFields();
  return (
    <Row style={styles.footer}>
      <View style={styles.readout}>
        <Readout isLive={false} {...readoutProps} />
      </View>
      <Row style={styles.controls}>
        <TempoField label="Tempo" controls={controls} />
        <StartField label="From measure" controls={controls} onCommit={controls.jumpTo} />
        <Touchable
          aria-label={controls.isRunning ? 'Pause' : 'Play'}
          onPress={() => {
            if (controls.isRunning || commitFields()) controls.togglePlay();
          }}
          style={styles.play}
        >
          <Icon glyph={controls.isRunning ? Pause : Play} color="onFill" size={26} />
        </Touchable>
      </Row>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  footer: { columnGap: 24, rowGap: 4 },
  readout: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  // The gap lets both fields and Play share one row on a 360 px screen.
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: 344, alignItems: 'flex-end', columnGap: 4 },
  play: {
    flexGrow: 1,
    width: SIZE.target,
    height: SIZE.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: palette.action,
  },
}));
