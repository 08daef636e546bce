import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useClassMusic, type ClassMusic } from '../data/classMusic';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState, PendingState } from './StateView';

interface ClassGateProps {
  classId: string;
  /** Title of the screen that is shown in place of `children`. */
  title: string;
  isInstructorOnly?: boolean;
  children: (music: ClassMusic) => ReactNode;
}

/** Renders a class's screen once its records have loaded, and otherwise says why it cannot. */
export function ClassGate({ classId, title, isInstructorOnly, children }: ClassGateProps) {
  const navigation = useNavigation();
  const { music, queries } = useClassMusic(classId);
  if (music && (!isInstructorOnly || music.membership.role === 'instructor')) return children(music);
  return (
    <Screen title={title} layout="fill">
      {music === undefined ? (
        <PendingState queries={queries} />
      ) : (
        <EmptyState
          icon={Users}
          message={
            music ? 'Only the instructor can open this.' : "You aren't in this class, or it has been deleted."
          }
        >
          <Button
            label="Go to your classes"
            variant="secondary"
            onPress={() => navigation.navigate('Classes', undefined, { pop: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
