import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

type BadgeProps = ComponentProps<typeof Badge>;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  iconTone?: Tone;
  /** Shown before the subtitle. */
  tag?: BadgeProps;
  /** Shown at the end of the row. */
  badge?: BadgeProps;
  onPress?: () => void;
  /** A separate control after the row, in place of the chevron. */
  action?: ReactNode;
}

export function ListRow({ title, subtitle, icon, iconTone, tag, badge, onPress, action }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <Row style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="title">{title}</AppText>
          {(tag || subtitle !== undefined) && (
            <Row>
              {tag && <Badge {...tag} />}
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            </Row>
          )}
        </View>
        {badge && <Badge {...badge} />}
      </Row>
      {onPress && !action && <Icon glyph={ChevronRight} color="muted" size={18} />}
    </>
  );
  const label = [title, tag?.label, subtitle, badge?.label].filter(Boolean).join(', ');
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
  body: { flex: 1, justifyContent: 'space-between' },
  texts: { flexShrink: 1, gap: 3 },
});
