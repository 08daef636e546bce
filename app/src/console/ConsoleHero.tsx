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

function joinLabels(label: string, detail: string | undefined): string {
  return detail ? `${label} · ${detail}` : label;
}

export function ConsoleHero({ title, playhead, overrideMessage, actions }: ConsoleHeroProps) {
  const { printedMeasure, passLabel, loopLabel, tempoBpm, message } = useReadout(playhead, true);
  const alertMessage = overrideMessage ?? message;
  const stateLabel = playhead.isPlaying ? `Playing at ${tempoBpm} BPM` : 'Stopped';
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
        {joinLabels('Measure', passLabel)}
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
      <AppText role="status" variant="label" color={alertMessage ? 'gold' : 'heroMuted'} isCentered>
        {alertMessage ?? joinLabels(stateLabel, loopLabel)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  measure: { fontSize: 72, marginVertical: -10 },
});
