import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import type { IconGlyph } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { Touchable } from '../components/Touchable';
import { RADIUS, type Tone } from '../theme';

interface ActionCardProps {
  title: string;
  subtitle: string;
  icon: IconGlyph;
  tone: Tone;
  onPress: () => void;
}

/** A large button that shares the width of the `Row` that contains it. */
export function ActionCard({ title, subtitle, icon, tone, onPress }: ActionCardProps) {
  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.button}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 130, alignSelf: 'stretch', borderRadius: RADIUS.card },
  card: { flexGrow: 1 },
  texts: { gap: 3 },
});
