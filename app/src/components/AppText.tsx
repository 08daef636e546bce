import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette, type ColorName } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        variants[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontSize: 24, fontWeight: '900' },
  heading: { fontSize: 18, fontWeight: '900' },
  title: { fontSize: 17, fontWeight: '700' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 14 },
  badge: { fontSize: 12, fontWeight: '700' },
  number: { fontSize: 28, fontWeight: '900', fontVariant: ['tabular-nums'] },
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
