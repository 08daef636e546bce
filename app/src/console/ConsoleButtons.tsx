import type { LiveSession } from '@tactus/core';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Row } from '../components/Row';
import type { ConsoleControls } from './useConsoleControls';

interface ConsoleButtonsProps {
  session: LiveSession;
  controls: ConsoleControls;
}

export function ConsoleButtons({ session, controls }: ConsoleButtonsProps) {
  const { state, lastStart, lastStop } = session;
  const { isRunning, isStarting, isAtFermata, playFrom } = controls;
  const mainProps = { isDisabled: controls.isToggleLocked, onPress: controls.togglePlay, style: styles.main };
  return (
    <Row>
      <Button
        label="Again"
        variant="secondary"
        icon={RotateCcw}
        isDisabled={!lastStart}
        requiresValidFields
        onPress={() => lastStart && playFrom(lastStart)}
      />
      {state !== 'playing' && lastStop && (
        <Button
          label="Resume"
          variant="secondary"
          isDisabled={controls.isToggleLocked}
          requiresValidFields
          onPress={() => playFrom(lastStop)}
        />
      )}
      {state === 'playing' && !isRunning && (
        <Button label="Stop" variant="secondary" onPress={controls.stop} />
      )}
      {isRunning || isStarting ? (
        <Button label={isStarting ? 'Cancel' : 'Stop'} variant="danger" icon={Square} {...mainProps} />
      ) : (
        <Button label={isAtFermata ? 'Play on' : 'Play'} icon={Play} requiresValidFields {...mainProps} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
});
