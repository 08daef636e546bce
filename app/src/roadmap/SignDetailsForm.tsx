import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TextField } from '../components/TextField';
import { useForm } from '../components/useForm';
import type { SignDetails, SignType } from './barSigns';
import { SIGN_FORMS, type SignForm } from './signForms';

type AddSign = (details: SignDetails) => void;

function SignFields({ signForm, onAdd }: { signForm: SignForm; onAdd: AddSign }) {
  const { fields, hint, schema } = signForm;
  const form = useForm({
    schema,
    initialValues: Object.fromEntries(fields.map(({ name, initialText }) => [name, initialText])),
    onSubmit: onAdd,
  });
  return (
    <>
      {fields.map(({ name, label, inputMode }, index) => (
        <TextField
          key={name}
          label={label}
          inputMode={inputMode}
          autoFocus={index === 0}
          selectTextOnFocus
          {...form.getFieldProps(name)}
        />
      ))}
      {hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
      <Button label="Add" onPress={form.submit} />
    </>
  );
}

/** Asks for the values that a sign of `type` needs. */
export function SignDetailsForm({ type, onAdd }: { type: SignType; onAdd: AddSign }) {
  if (type === 'daCapo' || type === 'dalSegno') {
    return (
      <>
        <Button label="Without repeats" onPress={() => onAdd({ type, withRepeats: false })} />
        <Button label="With repeats" variant="secondary" onPress={() => onAdd({ type, withRepeats: true })} />
      </>
    );
  }
  const signForm = SIGN_FORMS[type];
  return signForm && <SignFields signForm={signForm} onAdd={onAdd} />;
}
