import { useNavigation } from '@react-navigation/native';
import { getItem, sum, type Piece } from '@tactus/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { formatCount } from '../components/format';
import { IconTile } from '../components/IconTile';
import { ErrorNotice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { listPieceSheets, type ClassMusic } from '../data/classMusic';
import { useIsOnline } from '../data/connection';
import type { Sheet } from '../data/sheets';
import { ConfirmSheets } from './ConfirmSheets';
import { useDetectedPageCounts } from './detection/pageDetection';
import { usePieceDetection } from './detection/pieceDetection';
import { usePendingSheets, type SheetReview } from './usePendingSheets';

/** Formats "Flute", "3 parts" or "3 parts and the score". */
function formatSheets(sheets: Sheet[]): string {
  if (sheets.length === 1) return getItem(sheets, 0).instrument;
  const partCount = sheets.filter((sheet) => sheet.kind === 'part').length;
  return `${formatCount(partCount, 'part')}${partCount < sheets.length ? ' and the score' : ''}`;
}

function Summary({ title, message }: { title: string; message: string }) {
  return (
    <View role="status" style={styles.summary}>
      <IconTile icon={Sparkles} />
      <View style={styles.summaryText}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

function DetectionProgress({ sheets }: { sheets: Sheet[] }) {
  const detectedPageCounts = useDetectedPageCounts();
  const countDetectedPages = (sheet: Sheet) =>
    sheet.layoutVersion === null ? (detectedPageCounts[sheet.storageKey] ?? 0) : sheet.pageCount;
  const pageCount = sum(sheets.map((sheet) => sheet.pageCount));
  return (
    <>
      <Summary
        title="Finding lines and bars…"
        message={`Reading ${formatCount(pageCount, 'page')} on this device.`}
      />
      <ProgressBar
        label="Finding lines and bars"
        fraction={sum(sheets.map(countDetectedPages)) / pageCount}
      />
    </>
  );
}

function ReviewList({ reviews, isPrimary }: { reviews: SheetReview[]; isPrimary: boolean }) {
  const navigation = useNavigation();
  const openReview = ({ classId, id }: Sheet) =>
    navigation.navigate('PartSetup', { classId, sheetId: id, mode: 'review' });
  return (
    <>
      <Button
        label={`Check ${formatSheets(reviews.map(({ sheet }) => sheet))}`}
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={() => openReview(getItem(reviews, 0).sheet)}
      />
      {reviews.map(({ sheet, reason }) => (
        <AppText key={sheet.id} variant="caption" color="muted">
          {sheet.instrument}: {reason}
        </AppText>
      ))}
    </>
  );
}

function describeResult([confidentSheet]: Sheet[]): string {
  if (!confidentSheet) return 'Take a look before your students get a read line.';
  return `Found ${formatCount(confidentSheet.measureCount, 'measure')}. Confirm to give your students a read line.`;
}

/** Detects the piece's new sheets, then offers to confirm or review them. Renders nothing when all are set up. */
export function PendingSetup({ music, piece }: { music: ClassMusic; piece: Piece }) {
  const isOnline = useIsOnline();
  const sheets = listPieceSheets(music, piece.id);
  const detection = usePieceDetection({ piece, sheets });
  const { confidentSheets, reviews, isLoading } = usePendingSheets(sheets);

  const pendingSheets = sheets.filter((sheet) => !sheet.setupComplete);
  if (pendingSheets.length === 0) return null;
  if (!isOnline) {
    return (
      <Card>
        <Summary title="Finish setting up" message="Setup continues when you reconnect." />
      </Card>
    );
  }
  const undetectedSheets = pendingSheets.filter((sheet) => sheet.layoutVersion === null);
  if (isLoading || (undetectedSheets.length > 0 && !detection.isError)) {
    return (
      <Card>
        <DetectionProgress sheets={pendingSheets} />
      </Card>
    );
  }
  return (
    <Card>
      <Summary title="Finish setting up" message={describeResult(confidentSheets)} />

      {confidentSheets.length > 0 && (
        <ConfirmSheets
          label={`Confirm ${formatSheets(confidentSheets)}`}
          pieceSheets={{ piece, sheets }}
          sheets={confidentSheets}
        />
      )}
      {reviews.length > 0 && <ReviewList reviews={reviews} isPrimary={confidentSheets.length === 0} />}
      {undetectedSheets.length > 0 && (
        <>
          <ErrorNotice error={detection.error} />
          <Button
            label={`Try ${formatSheets(undetectedSheets)} again`}
            variant="secondary"
            onPress={detection.refetch}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  summaryText: { flex: 1, gap: 3 },
});
