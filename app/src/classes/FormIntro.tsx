import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import type { IconGlyph } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import type { Tone } from '../theme';

interface FormIntroProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
}

/** The icon, question and explanation above a short form. */
export function FormIntro({ icon, tone, title, message }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="hero">{title}</AppText>
      <AppText color="muted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 10, marginVertical: 8 },
});
