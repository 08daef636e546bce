import { useIsFocused } from '@react-navigation/native';
import { UserFacingError } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { ErrorNotice } from '../components/Notice';
import { subscribeToFileDrop, SUPPORTS_FILE_DROP } from '../platform/fileDrop';
import { pickPdfFiles, type PickedFile } from '../platform/pickedFiles';
import { createStyles, RADIUS } from '../theme';

interface FileChooserProps {
  /** Shown until the first file has been chosen. */
  introduction: string;
  allowsMultiple: boolean;
  hasFiles: boolean;
  onChoose: (files: PickedFile[]) => void;
}

const LABELS = {
  single: { first: 'Choose a PDF', next: 'Choose another PDF', drop: 'or drop it here' },
  multiple: { first: 'Choose PDFs', next: 'Add more PDFs', drop: 'or drop files or a folder here' },
};

function validateDroppedFiles(files: PickedFile[], allowsMultiple: boolean): PickedFile[] {
  if (files.length === 0) throw new UserFacingError('There are no PDFs in that folder.');
  if (files.length > 1 && !allowsMultiple) throw new UserFacingError('Drop just one PDF here.');
  return files;
}

export function FileChooser({ introduction, allowsMultiple, hasFiles, onChoose }: FileChooserProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const { mutate: receiveFiles, error } = useMutation({
    mutationFn: (files: Promise<PickedFile[]>) => files,
    onSuccess(files) {
      if (files.length > 0) onChoose(files);
    },
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    return subscribeToFileDrop({
      onDragChange: setIsDragging,
      onDrop: (drop) => receiveFiles(drop.then((files) => validateDroppedFiles(files, allowsMultiple))),
    });
  }, [allowsMultiple, isFocused, receiveFiles]);

  const labels = allowsMultiple ? LABELS.multiple : LABELS.single;
  return (
    <>
      <View style={[styles.zone, isDragging && styles.dragging]}>
        {!hasFiles && (
          <View style={styles.introduction}>
            <IconTile icon={FileUp} />
            <AppText isCentered>{introduction}</AppText>
          </View>
        )}
        <Button
          label={hasFiles ? labels.next : labels.first}
          variant={hasFiles ? 'secondary' : 'primary'}
          onPress={() => receiveFiles(pickPdfFiles(allowsMultiple))}
        />
        {SUPPORTS_FILE_DROP && (
          <AppText variant="caption" color="muted" isCentered>
            {labels.drop}
          </AppText>
        )}
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

const useStyles = createStyles((palette) => ({
  zone: {
    gap: 10,
    padding: 16,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.inactive,
  },
  dragging: { borderStyle: 'solid', borderColor: palette.action, backgroundColor: palette.infoTint },
  introduction: { alignItems: 'center', gap: 14, paddingVertical: 16 },
}));
