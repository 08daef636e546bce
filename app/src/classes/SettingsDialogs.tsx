import { classNameSchema, type ClassRecord } from '@tactus/core';
import { useState } from 'react';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { PromptDialog } from '../components/PromptDialog';
import { useServices } from '../config/services';
import { useCallable } from '../data/callables';
import { updateClass } from '../data/classes';
import { foldText } from './textMatching';
import { useClassExit } from './useClassExit';

interface SettingsDialogProps {
  classRecord: ClassRecord;
  onClose: () => void;
}

function RenameClassDialog({ classRecord, onClose }: SettingsDialogProps) {
  const { firestore } = useServices();
  return (
    <PromptDialog
      title="Rename class"
      label="Class name"
      initialText={classRecord.name}
      schema={classNameSchema}
      submitLabel="Save"
      onSubmit={(name) => updateClass(firestore, classRecord.id, { name })}
      onClose={onClose}
    />
  );
}

function RenewCodeDialog({ classRecord, onClose }: SettingsDialogProps) {
  const renewJoinCode = useCallable('renewJoinCode');
  // Fixed when the dialog opens, so that a retry does not replace the new code too.
  const [currentCode] = useState(classRecord.joinCode);
  return (
    <ConfirmDialog
      title="Get a new join code?"
      message={`${currentCode} and the invitations that show it stop working. Everyone who has joined stays in the class.`}
      confirmLabel="Get new code"
      onConfirm={() => renewJoinCode({ classId: classRecord.id, currentCode })}
      onClose={onClose}
    />
  );
}

function ArchiveClassDialog({ classRecord, onClose }: SettingsDialogProps) {
  const { firestore } = useServices();
  const endSession = useCallable('sessionEnd');

  async function archiveClass(): Promise<void> {
    if (classRecord.liveSessionId !== null) await endSession({ sessionId: classRecord.liveSessionId });
    await updateClass(firestore, classRecord.id, { archived: true });
  }

  return (
    <ConfirmDialog
      title={`Archive ${classRecord.name}?`}
      message="Any live session ends, and nobody new can join. Members keep their music, and you can restore the class at any time."
      confirmLabel="Archive class"
      onConfirm={archiveClass}
      onClose={onClose}
    />
  );
}

function DeleteClassDialog({ classRecord: { id: classId, name }, onClose }: SettingsDialogProps) {
  const deleteClass = useCallable('deleteClass');
  const exitClass = useClassExit(classId);
  return (
    <PromptDialog
      title="Delete this class?"
      message={`Its music, markings and member list are deleted for everyone, for good. Type “${name}” to confirm.`}
      label="Class name"
      schema={classNameSchema.refine(
        (text) => foldText(text) === foldText(name),
        "That isn't the name of this class.",
      )}
      submitLabel="Delete class"
      isDestructive
      onSubmit={() => exitClass(deleteClass({ classId, confirmedName: name }))}
      onClose={onClose}
    />
  );
}

export const SETTINGS_DIALOGS = {
  rename: RenameClassDialog,
  renewCode: RenewCodeDialog,
  archive: ArchiveClassDialog,
  delete: DeleteClassDialog,
};
