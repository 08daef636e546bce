import { Picker } from '@react-native-picker/picker';

import { FieldFrame } from '../components/FieldFrame';
import type { Sheet } from '../data/sheets';
import { createStyles, RADIUS, usePalette } from '../theme';

interface InstrumentPickerProps {
  parts: Sheet[];
  /** A part's ID, or the empty string before a choice. */
  value: string;
  error?: string;
  onChange: (partId: string) => void;
}

export function InstrumentPicker({ parts, value, error, onChange }: InstrumentPickerProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <FieldFrame label="Instrument" error={error}>
      <Picker
        accessibilityLabel="Instrument"
        prompt="Instrument"
        selectedValue={value}
        onValueChange={(partId) => onChange(partId)}
        dropdownIconColor={palette.muted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        <Picker.Item label="Choose…" value="" />
        {parts.map(({ id, instrument }) => (
          <Picker.Item key={id} label={instrument} value={id} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  picker: {
    flex: 1,
    minWidth: 0,
    marginHorizontal: RADIUS.field,
    borderWidth: 0,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.surface,
  },
  item: { color: palette.text },
}));
