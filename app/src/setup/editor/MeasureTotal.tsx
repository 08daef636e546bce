import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCount } from '../../components/format';
import { Icon } from '../../components/Icon';
import { describeTotalMismatch, type SheetTotal } from '../measureTotals';

interface MeasureTotalProps {
  measureCount: number;
  otherTotals: SheetTotal[];
  isCounting: boolean;
}

function Comparison({ measureCount, otherTotals }: Omit<MeasureTotalProps, 'isCounting'>) {
  const warning =
    measureCount === 0 ? 'No lines, so no read line' : describeTotalMismatch(measureCount, otherTotals);
  if (warning === null) {
    return (
      <AppText variant="caption" color="muted">
        {otherTotals.length > 0 ? 'Matches the other parts' : 'Saves for all students'}
      </AppText>
    );
  }
  return (
    <View style={styles.warning}>
      <Icon glyph={TriangleAlert} color="warning" size={16} />
      <AppText variant="caption" color="warning">
        {warning}
      </AppText>
    </View>
  );
}

export function MeasureTotal({ measureCount, otherTotals, isCounting }: MeasureTotalProps) {
  return (
    <View role="status" aria-live="polite" style={styles.total}>
      <AppText variant="title">
        {isCounting ? 'Counting measures…' : formatCount(measureCount, 'measure')}
      </AppText>
      {!isCounting && <Comparison measureCount={measureCount} otherTotals={otherTotals} />}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, minWidth: 130 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
