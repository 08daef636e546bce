import { joinCodeSchema } from '@tactus/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { FormIntro } from '../classes/FormIntro';
import { formatTypedCode } from '../classes/invitation';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { SubmitButton } from '../components/SubmitButton';
import { TextField } from '../components/TextField';
import { useForm } from '../components/useForm';
import { useCallable } from '../data/callables';
import { useMembershipWaits, useOwnClasses } from '../data/ownClasses';
import { useRequestIds } from '../data/requestIds';
import type { ScreenProps } from '../navigation/routes';

const schema = z.object({ code: joinCodeSchema });

interface JoinFormProps {
  initialCode: string;
  onJoined: (classId: string) => void;
  /** Opens a class that the user is already a member of. */
  onOpenClass: (classId: string) => void;
}

function JoinForm({ initialCode, onJoined, onOpenClass }: JoinFormProps) {
  const { ownClasses } = useOwnClasses();
  const joinClass = useCallable('joinClass');
  const addRequestId = useRequestIds();
  const { waitUntilMember } = useMembershipWaits();
  const form = useForm({
    schema,
    initialValues: { code: formatTypedCode(initialCode) },
    async onSubmit(request) {
      const { classId } = await joinClass(addRequestId(request));
      await waitUntilMember(classId);
      onJoined(classId);
    },
  });
  const codeProps = form.getFieldProps('code');
  const joinedClass = ownClasses.find(
    ({ classRecord }) => classRecord.joinCode === form.values.code,
  )?.classRecord;
  return (
    <>
      <TextField
        label="Join code"
        autoFocus={initialCode === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...codeProps}
        onChangeText={(text) => codeProps.onChangeText(formatTypedCode(text))}
        style={styles.code}
      />
      <SubmitButton label="Join Class" form={form} />
      {joinedClass && !form.isSubmitting && (
        <Button
          label={`Open ${joinedClass.name}`}
          variant="secondary"
          onPress={() => onOpenClass(joinedClass.id)}
        />
      )}
    </>
  );
}

export function JoinClassScreen({ navigation, route }: ScreenProps<'JoinClass'>) {
  const linkCode = route.params?.code ?? '';

  function openPicker(classId: string): void {
    if (navigation.isFocused()) navigation.replace('PickInstrument', { classId });
  }

  return (
    <Screen title="Join Class">
      <FormIntro
        icon={KeyRound}
        tone="warning"
        title={linkCode ? "You're invited" : 'Enter your code'}
        message={
          linkCode
            ? 'The code from your invitation is filled in.'
            : 'Ask your instructor for the six-character code.'
        }
      />
      <JoinForm
        key={linkCode}
        initialCode={linkCode}
        onJoined={openPicker}
        onOpenClass={(classId) => navigation.replace('ClassDetail', { classId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: 14, textAlign: 'center', fontSize: 28, fontWeight: '900', letterSpacing: 6 },
});
