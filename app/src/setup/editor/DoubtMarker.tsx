import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createStyles, RADIUS } from '../../theme';

export const DOUBT_MARKER_SIZE = 16;

/** Marks a doubtful line or page without relying on colour. */
export function DoubtMarker() {
  return (
    <View aria-hidden style={useStyles().marker}>
      <AppText variant="badge" color="warningTint" allowFontScaling={false}>
        ?
      </AppText>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  marker: {
    width: DOUBT_MARKER_SIZE,
    height: DOUBT_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.warning,
  },
}));
