import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';

const COPY_FEEDBACK_MS = 3000;

interface JoinCodeBarProps {
  joinCode: string;
  onShare: () => void;
  onShowQrCode: () => void;
}

export function JoinCodeBar({ joinCode, onShare, onShowQrCode }: JoinCodeBarProps) {
  const {
    mutate: copyCode,
    data: isCopied,
    isSuccess,
    isError,
    reset,
  } = useMutation({ mutationFn: () => setStringAsync(joinCode) });
  const isSettled = isSuccess || isError;
  const feedback = isCopied ? 'Code copied' : "Couldn't copy. Select the code instead.";

  useEffect(() => {
    if (!isSettled) return;
    const timer = setTimeout(reset, COPY_FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [isSettled, reset]);

  return (
    <Row style={styles.bar}>
      <View style={styles.texts}>
        <AppText aria-live="polite" variant="badge" color="heroMuted">
          {isSettled ? feedback : 'Join code'}
        </AppText>
        <AppText selectable variant="number" color="gold" style={styles.code}>
          {joinCode}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton label="Copy code" icon={isCopied ? Check : Copy} color="onFill" onPress={copyCode} />
        <IconButton label="Share code" icon={Share2} color="onFill" onPress={onShare} />
        <IconButton label="Show QR code" icon={QrCode} color="onFill" onPress={onShowQrCode} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
  code: { letterSpacing: 4 },
  actions: { flexDirection: 'row', marginHorizontal: -12 },
});
