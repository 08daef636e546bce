import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { restoreFocus } from '../platform/focus';
import { createStyles, RADIUS, SIZE } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldScope } from './FieldScope';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { EditedInputsContext, useDiscardConfirmation } from './unsavedText';

interface DialogProps {
  title: string;
  onShow?: () => void;
  onClose: () => void;
  /** For content whose height changes, which would move a centred dialog's controls under the finger. */
  isTopAligned?: boolean;
  children: ReactNode;
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <AppText role="alert" aria-live="assertive" variant="title">
        Discard what you typed?
      </AppText>
      <Row>
        <Button label="Keep editing" variant="secondary" onPress={onKeep} style={styles.answer} />
        <Button label="Discard" variant="danger" onPress={onDiscard} style={styles.answer} />
      </Row>
    </View>
  );
}

/** A modal card, open for as long as it is mounted. It asks before closing if a `TextField` holds typed text. */
export function Dialog({ title, onShow, onClose, isTopAligned, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { registerEditedInput, isConfirming, requestClose, resumeEditing } = useDiscardConfirmation(onClose);
  // Deferred until the modal has released the focus. The control that opened it may have been removed.
  useEffect(() => () => queueMicrotask(restoreFocus), []);
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={onShow}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isTopAligned && styles.topAligned]}>
        <View style={[styles.card, { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }]}>
          <FieldScope>
            <View style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <IconButton label="Close" icon={X} color="muted" onPress={requestClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <EditedInputsContext value={registerEditedInput}>{children}</EditedInputsContext>
            </ScrollView>
            {isConfirming && <DiscardQuestion onKeep={resumeEditing} onDiscard={onClose} />}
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
    borderWidth: 1,
    borderColor: palette.border,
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
  question: {
    gap: 12,
    padding: SIZE.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  answer: { flexGrow: 1 },
}));
