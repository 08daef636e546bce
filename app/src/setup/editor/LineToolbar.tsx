import { getPrintedNumber, type Roadmap } from '@tactus/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { LineEntry } from '../draft/lineList';
import type { LayoutEditor } from './useLayoutEditor';

export const ZOOM_SCALES = [0.65, 1, 1.6, 2.5];

interface LineToolbarProps {
  editor: LayoutEditor;
  entry: LineEntry;
  zoomLevel: number;
  onZoom: (zoomLevel: number) => void;
}

function describeMeasures({ line, firstMeasure }: LineEntry, roadmap: Roadmap): string {
  const firstNumber = getPrintedNumber(roadmap, firstMeasure);
  const lastNumber = getPrintedNumber(roadmap, firstMeasure + line.measures - 1);
  return line.measures === 1 ? `Measure ${firstNumber}` : `Measures ${firstNumber}–${lastNumber}`;
}

export function LineToolbar({ editor, entry, zoomLevel, onZoom }: LineToolbarProps) {
  const { lineEntries, setSelection } = editor;
  const entryIndex = lineEntries.indexOf(entry);
  const previousEntry = lineEntries[entryIndex - 1];
  const nextEntry = lineEntries[entryIndex + 1];
  return (
    <View style={styles.toolbar}>
      <View aria-live="polite" style={styles.title}>
        <AppText role="heading" variant="heading">
          Line {entry.lineNumber}
        </AppText>
        <AppText variant="badge" color="muted">
          {describeMeasures(entry, editor.roadmap)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          isDisabled={zoomLevel === 0}
          onPress={() => onZoom(zoomLevel - 1)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          isDisabled={zoomLevel === ZOOM_SCALES.length - 1}
          onPress={() => onZoom(zoomLevel + 1)}
        />
        <IconButton
          label="Previous line"
          icon={ChevronUp}
          isDisabled={!previousEntry}
          onPress={() => setSelection(previousEntry ?? entry)}
        />
        <IconButton
          label="Next line"
          icon={ChevronDown}
          isDisabled={!nextEntry}
          onPress={() => setSelection(nextEntry ?? entry)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexBasis: 90 },
  buttons: { flexDirection: 'row' },
});
