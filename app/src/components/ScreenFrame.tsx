import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, SIZE, useIsDark } from '../theme';
import { FieldScope } from './FieldScope';

interface ScreenFrameProps {
  hasHero?: boolean;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Lets the footer be wider than the column, under content that fills the screen. */
  hasWideFooter?: boolean;
  children: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export function ScreenFrame({ hasHero, footer, hasWideFooter, children }: ScreenFrameProps) {
  const styles = useStyles();
  const isDark = useIsDark();
  return (
    <FieldScope>
      {useIsFocused() && <StatusBar style={hasHero || isDark ? 'light' : 'dark'} />}
      <KeyboardAvoidingView role="main" tabIndex={-1} behavior="padding" style={styles.frame}>
        <SafeAreaView edges={['top']} style={hasHero ? styles.heroInset : styles.barInset} />
        <SafeAreaView edges={footer ? ['left', 'right'] : ['left', 'right', 'bottom']} style={styles.frame}>
          {children}
        </SafeAreaView>
        {footer ? (
          <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.footer}>
            <View style={[styles.footerContent, hasWideFooter && styles.wideFooter]}>{footer}</View>
          </SafeAreaView>
        ) : null}
      </KeyboardAvoidingView>
    </FieldScope>
  );
}

/** A centred column of readable width. */
export function Column({ children }: { children: ReactNode }) {
  return <View style={useStyles().column}>{children}</View>;
}

export function ScrollArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0, backgroundColor: palette.page },
  heroInset: { backgroundColor: palette.heroTop },
  barInset: { backgroundColor: palette.surface },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
  footerContent: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  wideFooter: { maxWidth: 900 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    gap: 16,
    padding: SIZE.gutter,
  },
  scrollContent: { flexGrow: 1 },
}));
