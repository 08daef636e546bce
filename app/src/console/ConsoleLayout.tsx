import BookOpen from 'lucide-react-native/icons/book-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { HeroContent } from '../components/HeroScreen';
import { Screen } from '../components/Screen';
import { ScreenFrame } from '../components/ScreenFrame';
import { useHasTwoPanes } from '../theme';

const PANEL_WIDTH = 376;

interface ConsoleLayoutProps {
  title: string;
  hero: ReactNode;
  /** Replaces the hero while the score fills the screen. */
  readout: ReactNode;
  score: ReactNode;
  footer: ReactNode;
  renderPanel: (scoreButton: ReactNode) => ReactNode;
}

/** Shows the controls, with the score beside them on a wide screen. On any screen the score can fill it. */
export function ConsoleLayout({ title, hero, readout, score, footer, renderPanel }: ConsoleLayoutProps) {
  const [isScoreExpanded, setIsScoreExpanded] = useState(false);
  const hasScorePane = useHasTwoPanes() && Boolean(score);

  if (score && isScoreExpanded) {
    return (
      <Screen
        title={title}
        layout="fill"
        actions={
          <Button
            label="Controls"
            variant="link"
            icon={SlidersHorizontal}
            onPress={() => setIsScoreExpanded(false)}
          />
        }
        footer={
          <>
            {readout}
            {footer}
          </>
        }
      >
        {score}
      </Screen>
    );
  }
  const scoreButton = score && (
    <Button
      label={hasScorePane ? 'Enlarge the score' : 'Show the score'}
      variant="secondary"
      icon={BookOpen}
      onPress={() => setIsScoreExpanded(true)}
    />
  );
  return (
    <ScreenFrame hasHero footer={footer}>
      <View style={styles.panes}>
        <View style={hasScorePane ? styles.sidePanel : styles.fullPanel}>
          <HeroContent hero={hero}>{renderPanel(scoreButton)}</HeroContent>
        </View>
        {hasScorePane && score}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: PANEL_WIDTH },
  fullPanel: { flex: 1 },
});
