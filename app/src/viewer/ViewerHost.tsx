import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ViewerFrame } from '../platform/ViewerFrame';
import { receiveViewerMessage, restartViewer, useViewerRestartCount, viewerFrameRef } from './viewerClient';

/** Keeps a page that fails on every load from restarting in a tight loop. */
const RESTART_DELAY_MS = 250;

function scheduleRestart(): void {
  setTimeout(restartViewer, RESTART_DELAY_MS);
}

/** Hosts the viewer page. It stays attached and on screen, because iOS suspends a WebView that is not. */
export function ViewerHost() {
  const restartCount = useViewerRestartCount();
  // Android remounts the app in the same JavaScript runtime when it recreates the activity.
  useEffect(() => () => restartViewer(), []);
  return (
    <View style={styles.host} aria-hidden>
      <ViewerFrame
        key={restartCount}
        ref={viewerFrameRef}
        onMessage={receiveViewerMessage}
        onFailure={scheduleRestart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // `pointerEvents: 'none'` would make iOS drop the WebView's key events as well as its touches.
  host: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
  },
});
