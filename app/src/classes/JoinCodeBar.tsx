import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { useClipboardCopy } from './useClipboardCopy';

interface JoinCodeBarProps {
  joinCode: string;
  onShare: () => void;
  onShowQrCode: () => void;
}

export function JoinCodeBar({ joinCode, onShare, onShowQrCode }: JoinCodeBarProps) {
  const { copyText, isCopied, hasFailed } = useClipboardCopy(joinCode);
  const caption = isCopied ? 'Code copied' : 'Join code';
  return (
    <Row style={styles.bar}>
      <View style={styles.texts}>
        <AppText aria-live="polite" variant="badge" color="heroMuted">
          {hasFailed ? "Couldn't copy. Select the code instead." : caption}
        </AppText>
        <AppText selectable variant="number" color="gold" style={styles.code}>
          {joinCode}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton label="Copy code" icon={isCopied ? Check : Copy} color="onFill" onPress={copyText} />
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
