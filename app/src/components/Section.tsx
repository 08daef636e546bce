import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconGlyph } from './Icon';

interface SectionProps {
  title: string;
  /** Shown at the end of the heading's row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

/** A link for a section's `action` that does not make the heading's row taller. */
export function SectionLink(buttonProps: { label: string; icon: IconGlyph; onPress: () => void }) {
  return <Button {...buttonProps} variant="link" style={styles.link} />;
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: 4 },
  link: { marginVertical: -12, paddingHorizontal: 4 },
});
