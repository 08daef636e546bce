import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { BackButton } from '../components/BackButton';
import { HeroBar } from '../components/HeroScreen';
import { BeatDots } from '../transport/BeatDots';
import type { Playhead } from '../transport/playhead';
import { useReadout } from '../transport/useReadout';

interface ConsoleHeroProps {
  title: string;
  playhead: Playhead;
  overrideMessage?: string;
  actions: ReactNode;
}

export function ConsoleHero({ title, playhead, overrideMessage, actions }: ConsoleHeroProps) {
  const { printedMeasure, tempoBpm, message } = useReadout(playhead, true);
  return (
    <>
      <HeroBar>
        <BackButton color="onFill" />
        <AppText role="heading" variant="title" color="onFill" numberOfLines={2} isCentered>
          {title}
        </AppText>
        {actions}
      </HeroBar>
      <AppText color="heroMuted" isCentered>
        Measure
      </AppText>
      <AppText
        testID="measure-readout"
        variant="number"
        color="onFill"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.measure}
      >
        {printedMeasure}
      </AppText>
      <BeatDots playhead={playhead} isOnHero />
      <AppText
        role="status"
        variant="label"
        color={(overrideMessage ?? message) ? 'gold' : 'heroMuted'}
        isCentered
      >
        {overrideMessage ?? message ?? (playhead.isPlaying ? `Playing at ${tempoBpm} BPM` : 'Stopped')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  measure: { fontSize: 72, marginVertical: -10 },
});
