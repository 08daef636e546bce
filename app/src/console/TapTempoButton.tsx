import { MINUTE_MS } from '@tactus/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { addTap, getTappedTempo } from './tapTempo';

/** The tempo is committed when this many beats have passed without a tap, so a series makes one cue. */
const COMMIT_DELAY_BEATS = 1.75;

export function TapTempoButton({ onCommit }: { onCommit: (tempoBpm: number) => void }) {
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const tempoBpm = getTappedTempo(tapTimesMs);
  const commitTempo = useEffectEvent((tappedBpm: number) => {
    setTapTimesMs([]);
    onCommit(tappedBpm);
  });

  useEffect(() => {
    if (tempoBpm === undefined) return undefined;
    const timer = setTimeout(() => commitTempo(tempoBpm), (COMMIT_DELAY_BEATS * MINUTE_MS) / tempoBpm);
    return () => clearTimeout(timer);
  }, [tapTimesMs, tempoBpm]);

  return (
    <Button
      label={tempoBpm === undefined ? 'Tap' : `Tap ${tempoBpm}`}
      variant="secondary"
      onPress={() => setTapTimesMs(addTap(tapTimesMs, performance.now()))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 100, alignSelf: 'flex-end' },
});
