import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SIZE, usePalette } from '../theme';
import { Column, ScreenFrame, ScrollArea } from './ScreenFrame';

const HERO_OVERLAP = 30;

interface HeroContentProps {
  hero: ReactNode;
  /** The first child overlaps the hero, so it needs a background of its own. */
  children: ReactNode;
}

/** The indigo header and the column under it, scrolling together. */
export function HeroContent({ hero, children }: HeroContentProps) {
  const styles = useStyles();
  const { heroTop, heroBottom } = usePalette();
  return (
    <ScrollArea>
      <LinearGradient colors={[heroTop, heroBottom]} style={styles.hero}>
        <View style={styles.heroColumn}>{hero}</View>
      </LinearGradient>
      <Column>{children}</Column>
    </ScrollArea>
  );
}

export function HeroScreen({ footer, ...contentProps }: HeroContentProps & { footer?: ReactNode }) {
  return (
    <ScreenFrame hasHero footer={footer}>
      <HeroContent {...contentProps} />
    </ScreenFrame>
  );
}

/** The first row of a hero: Back at the start, the other children spread after it. */
export function HeroBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().heroBar}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  hero: {
    marginBottom: -HERO_OVERLAP - SIZE.gutter,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: palette.heroTop,
  },
  heroColumn: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: SIZE.gutter + 4,
    paddingTop: 12,
    paddingBottom: HERO_OVERLAP + 18,
  },
  heroBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginHorizontal: -12,
  },
}));
