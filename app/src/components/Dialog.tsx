import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADIUS, SIZE } from '../theme';
import { AppText } from './AppText';
import { FieldScope } from './FieldScope';
import { IconButton } from './IconButton';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** For content whose height changes, which would move a centred dialog's controls under the finger. */
  isTopAligned?: boolean;
  children: ReactNode;
}

/** A modal card, open for as long as it is mounted. */
export function Dialog({ title, onClose, isTopAligned, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isTopAligned && styles.topAligned]}>
        <View style={[styles.card, { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }]}>
          <FieldScope>
            <View style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <IconButton label="Close" icon={X} color="muted" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </FieldScope>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: palette.scrim,
  },
  topAligned: { justifyContent: 'flex-start' },
  card: {
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
    paddingLeft: SIZE.gutter,
  },
  content: { gap: 14, padding: SIZE.gutter, paddingTop: 4 },
}));
