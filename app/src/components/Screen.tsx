import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SIZE } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { OfflineNotice } from './Notice';
import { Column, ScreenFrame, ScrollArea } from './ScreenFrame';

interface ScreenProps {
  title: string;
  titleAccessory?: ReactNode;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** `column` scrolls, is padded and says when the device is offline. `fill` gives the children the whole area. */
  layout?: 'column' | 'fill';
  children: ReactNode;
}

/** An inner screen: a title bar with Back above its content. */
export function Screen({ title, titleAccessory, actions, footer, layout = 'column', children }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScreenFrame footer={footer} hasWideFooter={layout === 'fill'}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <BackButton />
        </View>
        <View style={styles.title}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        <View style={[styles.side, styles.actions]}>{actions ?? <View style={styles.spacer} />}</View>
      </View>
      {layout === 'fill' ? (
        children
      ) : (
        <ScrollArea>
          <Column>
            <OfflineNotice />
            {children}
          </Column>
        </ScrollArea>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    minHeight: SIZE.bar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  spacer: { width: SIZE.target },
  actions: { justifyContent: 'flex-end' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
    rowGap: 2,
  },
}));
