import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { warnBeforeUnload } from '../platform/location';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  message?: string;
}

/** Asks before the screen is left while `hasChanges` is true. */
export function UnsavedChangesGuard({
  hasChanges,
  message = "Your changes haven't been saved.",
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => (hasChanges ? warnBeforeUnload() : undefined), [hasChanges]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Leave this screen?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
