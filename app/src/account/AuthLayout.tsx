import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ScreenFrame, ScrollArea } from '../components/ScreenFrame';
import { createStyles, RADIUS, SIZE } from '../theme';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The logo and heading above one step of signing in. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps) {
  const styles = useStyles();
  return (
    <ScreenFrame>
      <ScrollArea>
        <View style={styles.column}>
          <View style={styles.header}>
            <View style={styles.logo}>
              <Icon glyph={AudioLines} color="onFill" size={36} />
            </View>
            <AppText role="heading" variant="hero" isCentered>
              {title}
            </AppText>
            <AppText variant="caption" color="muted" isCentered style={styles.subtitle}>
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollArea>
    </ScreenFrame>
  );
}

const useStyles = createStyles((palette) => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 30,
    paddingVertical: SIZE.gutter,
  },
  header: { alignItems: 'center', gap: 6, marginBottom: 16 },
  subtitle: { maxWidth: '100%' },
  logo: { padding: 12, marginBottom: 8, borderRadius: RADIUS.tile, backgroundColor: palette.action },
}));
