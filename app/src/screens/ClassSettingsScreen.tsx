import type { ClassRecord } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { SETTINGS_DIALOGS } from '../classes/SettingsDialogs';
import { ListCard } from '../components/Card';
import { ClassGate } from '../components/ClassGate';
import { ListRow } from '../components/ListRow';
import { ErrorNotice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useServices } from '../config/services';
import { updateClass } from '../data/classes';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Class settings';

function ClassSettings({ classRecord }: { classRecord: ClassRecord }) {
  const { firestore } = useServices();
  const [dialog, setDialog] = useState<keyof typeof SETTINGS_DIALOGS>();
  const restore = useMutation({
    mutationFn: () => updateClass(firestore, classRecord.id, { archived: false }),
  });
  const OpenDialog = dialog && SETTINGS_DIALOGS[dialog];
  return (
    <Screen title={TITLE}>
      <ListCard>
        <ListRow
          title="Rename class"
          subtitle={classRecord.name}
          icon={Pencil}
          onPress={() => setDialog('rename')}
        />
        <ListRow
          title="New join code"
          subtitle={`The code is now ${classRecord.joinCode}`}
          icon={KeyRound}
          iconTone="warning"
          onPress={() => setDialog('renewCode')}
        />
      </ListCard>
      <ErrorNotice error={restore.error} />
      <ListCard>
        {classRecord.archived ? (
          <ListRow
            title="Restore class"
            subtitle="Allow joining and sessions again"
            icon={ArchiveRestore}
            iconTone="success"
            onPress={restore.mutate}
          />
        ) : (
          <ListRow
            title="Archive class"
            subtitle="Put it away and keep the music"
            icon={Archive}
            iconTone="neutral"
            onPress={() => setDialog('archive')}
          />
        )}
        <ListRow
          title="Delete class"
          subtitle="Remove it for everyone"
          icon={Trash}
          iconTone="danger"
          onPress={() => setDialog('delete')}
        />
      </ListCard>
      {OpenDialog && <OpenDialog classRecord={classRecord} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

export function ClassSettingsScreen({ route }: ScreenProps<'ClassSettings'>) {
  return (
    <ClassGate classId={route.params.classId} title={TITLE} isInstructorOnly>
      {({ classRecord }) => <ClassSettings classRecord={classRecord} />}
    </ClassGate>
  );
}
