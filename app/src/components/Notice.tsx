import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../data/connection';
import { getErrorMessage } from '../data/errors';
import { RADIUS, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

const TONE_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: ReactNode;
}

export function Notice({ message, tone = 'info', icon = TONE_ICONS[tone], action }: NoticeProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      <Icon glyph={icon} color={tone} size={18} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

/** Shows the user-facing sentence for `error`, or nothing when there is no error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

export function OfflineNotice() {
  return useIsOnline() ? null : (
    <Notice tone="neutral" icon={WifiOff} message="You're offline. Saved parts still open." />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1, paddingVertical: 12 },
});
