import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { StaffLine } from '@tactus/core';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { createStyles, RADIUS } from '../../theme';
import { moveBarline } from '../draft/barEdits';
import {
  adjustSkew,
  moveBottomEdge,
  moveLeftEdge,
  moveLine,
  moveRightEdge,
  moveTopEdge,
} from '../draft/lineGeometry';
import type { LineEdit } from '../draft/pageEdits';

const HORIZONTAL = [
  { name: 'left', icon: ArrowLeft, delta: -0.005 },
  { name: 'right', icon: ArrowRight, delta: 0.005 },
];
const VERTICAL = [
  { name: 'up', icon: ArrowUp, delta: -0.004 },
  { name: 'down', icon: ArrowDown, delta: 0.004 },
];

interface PositionControl {
  label: string;
  directions: typeof HORIZONTAL;
  applyDelta: (line: StaffLine, delta: number) => StaffLine;
}

interface PositionControlsProps {
  barIndex: number;
  onEdit: (edit: LineEdit) => void;
}

/** Buttons for every adjustment that a drag makes, for keyboards, screen readers and precise work. */
export function PositionControls({ barIndex, onEdit }: PositionControlsProps) {
  const styles = useStyles();
  const controls: PositionControl[] = [
    {
      label: 'Bar start',
      directions: HORIZONTAL,
      applyDelta: (line, delta) => moveBarline(line, barIndex, delta),
    },
    {
      label: 'Bar end',
      directions: HORIZONTAL,
      applyDelta: (line, delta) => moveBarline(line, barIndex + 1, delta),
    },
    { label: 'Whole line', directions: VERTICAL, applyDelta: moveLine },
    { label: 'Slope', directions: VERTICAL, applyDelta: adjustSkew },
    { label: 'Top edge', directions: VERTICAL, applyDelta: moveTopEdge },
    { label: 'Bottom edge', directions: VERTICAL, applyDelta: moveBottomEdge },
    { label: 'Left edge', directions: HORIZONTAL, applyDelta: moveLeftEdge },
    { label: 'Right edge', directions: HORIZONTAL, applyDelta: moveRightEdge },
  ];
  return (
    <Row>
      {controls.map(({ label, directions, applyDelta }) => (
        <View key={label} style={styles.control}>
          <AppText variant="badge" style={styles.label}>
            {label}
          </AppText>
          {directions.map(({ name, icon, delta }) => (
            <IconButton
              key={name}
              label={`Move ${label.toLowerCase()} ${name}`}
              icon={icon}
              color="link"
              onPress={() => onEdit((line) => applyDelta(line, delta))}
            />
          ))}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  control: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flex: 1, paddingLeft: 12 },
}));
