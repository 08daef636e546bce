import FileCheck from 'lucide-react-native/icons/file-check';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { formatByteSize, formatCount, formatPercent } from '../components/format';
import { IconButton } from '../components/IconButton';
import { IconTile } from '../components/IconTile';
import { ErrorNotice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { getOutputName } from './outputs';
import type { UploadItem } from './uploadQueue';

interface UploadCardProps {
  item: UploadItem;
  onCancel: () => void;
  onRemove: () => void;
  /** The form, shown while the item is being edited. */
  children: ReactNode;
}

function describeStatus(item: UploadItem): string {
  const { status, file, pageCount, pageRotations, progress, outputs } = item;
  switch (status) {
    case 'inspecting':
      return 'Reading…';
    case 'refused':
      return "Can't be uploaded";
    case 'editing':
      if (item.isSearching) return `Looking for parts… ${formatPercent(pageRotations.length / pageCount)}`;
      return `${formatCount(pageCount, 'page')} · ${formatByteSize(file.byteSize)}`;
    case 'uploading':
      return progress === 0 ? 'Waiting…' : `Uploading… ${formatPercent(progress)}`;
    case 'finalizing':
      return 'Finishing…';
    case 'uploaded':
      return `Uploaded as ${outputs.map(getOutputName).join(', ')}`;
  }
}

function StatusTile({ status }: Pick<UploadItem, 'status'>) {
  if (status === 'refused') return <IconTile icon={FileX} tone="danger" />;
  if (status === 'uploaded') return <IconTile icon={FileCheck} tone="success" />;
  return <IconTile icon={FileMusic} />;
}

export function UploadCard({ item, onCancel, onRemove, children }: UploadCardProps) {
  const { status, file } = item;
  const isRemovable = status === 'inspecting' || status === 'refused' || status === 'editing';
  return (
    <Card role="group" aria-label={file.name}>
      <View style={styles.header}>
        <StatusTile status={status} />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeStatus(item)}
          </AppText>
        </View>
        {isRemovable && (
          <IconButton label={`Remove ${file.name}`} icon={Trash} color="muted" onPress={onRemove} />
        )}
        {status === 'uploading' && (
          <IconButton label={`Cancel upload of ${file.name}`} icon={X} onPress={onCancel} />
        )}
      </View>
      {(status === 'uploading' || status === 'finalizing') && (
        <ProgressBar label={`Uploading ${file.name}`} fraction={item.progress} />
      )}
      <ErrorNotice error={item.error} />
      {status === 'editing' && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 3 },
});
