import { classNameSchema } from '@tactus/core';
import Users from 'lucide-react-native/icons/users';
import * as z from 'zod';

import { FormIntro } from '../classes/FormIntro';
import { Screen } from '../components/Screen';
import { SubmitButton } from '../components/SubmitButton';
import { TextField } from '../components/TextField';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { useForm } from '../components/useForm';
import { useCallable } from '../data/callables';
import { useMembershipWaits } from '../data/ownClasses';
import { useRequestIds } from '../data/requestIds';
import type { ScreenProps } from '../navigation/routes';

const schema = z.object({ name: classNameSchema });

export function CreateClassScreen({ navigation }: ScreenProps<'CreateClass'>) {
  const createClass = useCallable('createClass');
  const addRequestId = useRequestIds();
  const { waitUntilMember } = useMembershipWaits();
  const form = useForm({
    schema,
    initialValues: { name: '' },
    async onSubmit(request) {
      const { classId } = await createClass(addRequestId(request));
      await waitUntilMember(classId);
      if (navigation.isFocused()) navigation.replace('ClassDetail', { classId });
    },
  });
  return (
    <Screen title="Create Class">
      <FormIntro
        icon={Users}
        title="Name your ensemble"
        message="You'll get a code to share with your students."
      />
      <TextField
        label="Class name"
        placeholder="Concert Band"
        autoFocus
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <SubmitButton label="Create Class" form={form} />
      <UnsavedChangesGuard
        hasChanges={form.isDirty && !form.isSubmitting}
        message="This class hasn't been created yet."
      />
    </Screen>
  );
}
