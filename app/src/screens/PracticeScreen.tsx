import { sum } from '@tactus/core';
import Music from 'lucide-react-native/icons/music';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { formatByteSize, formatCount } from '../components/format';
import { HeroScreen } from '../components/HeroScreen';
import { OfflineNotice } from '../components/Notice';
import { EmptyState } from '../components/StateView';
import type { ScreenProps } from '../navigation/routes';
import { FirstPagePreload } from '../offline/FirstPagePreload';
import { SavedClassList } from '../practice/SavedClassList';
import { useStoredSheets } from '../practice/useStoredSheets';

const PRELOADED_SHEET_COUNT = 4;

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>) {
  const storedSheets = useStoredSheets();
  const classIds = [...new Set(storedSheets.map(({ sheet }) => sheet.classId))];
  const totalSize = formatByteSize(sum(storedSheets.map(({ byteSize }) => byteSize)));
  return (
    <HeroScreen
      footer={<BottomBar />}
      hero={
        <>
          <AppText role="heading" variant="hero" color="onFill" style={styles.title}>
            Practice
          </AppText>
          <AppText variant="label" color="heroMuted">
            {storedSheets.length === 0
              ? 'Your parts, with or without Wi-Fi'
              : `${formatCount(storedSheets.length, 'part')} on this device · ${totalSize}`}
          </AppText>
        </>
      }
    >
      {storedSheets.length === 0 && (
        <Card>
          <EmptyState
            icon={Music}
            message="Nothing is on this device yet. Open a class and your parts are saved here."
          >
            <Button
              label="Go to your classes"
              variant="secondary"
              onPress={() => navigation.popTo('Classes')}
            />
          </EmptyState>
        </Card>
      )}
      {classIds.map((classId) => (
        <SavedClassList
          key={classId}
          classId={classId}
          storedSheets={storedSheets.filter(({ sheet }) => sheet.classId === classId)}
        />
      ))}
      <OfflineNotice />
      {storedSheets.slice(0, PRELOADED_SHEET_COUNT).map((savedSheet) => (
        <FirstPagePreload key={savedSheet.sheet.id} savedSheet={savedSheet} />
      ))}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 20 },
});
