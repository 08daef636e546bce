import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Music from 'lucide-react-native/icons/music';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { ListCard } from '../components/Card';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { formatByteSize } from '../components/format';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { useServices } from '../config/services';
import { useClass } from '../data/classes';
import type { Sheet } from '../data/sheets';
import { removeSavedSheet } from '../offline/savedSheets';
import type { StoredSheet } from './useStoredSheets';

/** One class's sheets on the device, each of which opens in practice or can be removed. */
export function SavedClassList({ classId, storedSheets }: { classId: string; storedSheets: StoredSheet[] }) {
  const navigation = useNavigation();
  const services = useServices();
  const client = useQueryClient();
  const className = useClass(classId).data?.name ?? 'Saved parts';
  const [sheetToRemove, setSheetToRemove] = useState<Sheet>();
  return (
    <>
      <ListCard>
        <AppText role="heading" variant="heading" style={styles.className}>
          {className}
        </AppText>
        {storedSheets.map(({ sheet, piece, byteSize }) => (
          <ListRow
            key={sheet.id}
            icon={Music}
            title={piece.title}
            subtitle={`${sheet.instrument} · ${formatByteSize(byteSize)}`}
            onPress={() => navigation.navigate('PracticeReader', { classId, sheetId: sheet.id })}
            action={
              <IconButton
                label={`Remove ${sheet.instrument} of ${piece.title}`}
                icon={Trash2}
                color="muted"
                onPress={() => setSheetToRemove(sheet)}
              />
            }
          />
        ))}
      </ListCard>
      {sheetToRemove && (
        <ConfirmDialog
          title={`Remove ${sheetToRemove.instrument} from this device?`}
          message="It stays in the class, with your markings, and downloads again when you need it."
          confirmLabel="Remove"
          onConfirm={() => removeSavedSheet(services, client, sheetToRemove)}
          onClose={() => setSheetToRemove(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  className: { paddingTop: 16, paddingBottom: 10 },
});
