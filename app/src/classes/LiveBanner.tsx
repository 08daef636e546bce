import type { LiveSession, Piece } from '@tactus/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { CARD_SHADOW, createStyles, RADIUS, SIZE } from '../theme';

interface LiveBannerProps {
  label: string;
  session: LiveSession;
  pieces: Piece[];
  onPress: () => void;
}

export function LiveBanner({ label, session, pieces, onPress }: LiveBannerProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.banner}>
      <Icon glyph={Radio} color="onFill" size={30} />
      <View style={styles.texts}>
        <AppText variant="heading" color="onFill">
          {label}
        </AppText>
        <AppText color="onFill">{pieces.find(({ id }) => id === session.pieceId)?.title}</AppText>
      </View>
      <Icon glyph={ChevronRight} color="onFill" />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 17,
    borderRadius: RADIUS.card,
    backgroundColor: palette.live,
    boxShadow: CARD_SHADOW,
  },
  texts: { flex: 1 },
}));
