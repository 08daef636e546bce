import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../data/connection';
import { getErrorMessage } from '../data/errors';
import { usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconGlyph;
  tone?: Tone;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, message, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} />
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function LoadingState({ message = 'Loading…' }: { message?: string }) {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().link} />
      <AppText color="muted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

interface PendingStateProps {
  queries: { error: unknown; refetch: () => unknown }[];
  loadingMessage?: string;
  needsNetwork?: boolean;
}

/** Shows why `queries` have no data yet: the device is offline, one of them failed, or they are loading. */
export function PendingState({ queries, loadingMessage, needsNetwork = true }: PendingStateProps) {
  const isOnline = useIsOnline();
  const failedQueries = queries.filter((query) => query.error);
  if (needsNetwork && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        message="You're offline, and this isn't on your device yet. It will load when you reconnect."
      />
    );
  }
  if (failedQueries.length === 0) return <LoadingState message={loadingMessage} />;
  return (
    <EmptyState icon={CircleAlert} tone="danger" message={getErrorMessage(failedQueries[0]?.error)}>
      <Button
        label="Try again"
        variant="secondary"
        onPress={() => failedQueries.forEach((query) => query.refetch())}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: 28 },
});
