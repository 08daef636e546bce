import { useFormik } from 'formik';
import { createRef, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type * as z from 'zod';

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** Its keys are in the order of the fields on the screen. */
  initialValues: Values;
  /** Receives the parsed values. What it throws becomes `submitError`, and the typed text stays. */
  onSubmit: (output: Output) => unknown;
}

/** Formik for text fields, validated by the schema that the server also uses. */
export function useForm<Values extends Record<string, string>, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>) {
  const fieldNames = Object.keys(initialValues);
  const [inputRefs] = useState(() => new Map(fieldNames.map((name) => [name, createRef<TextInput>()])));
  const [submitError, setSubmitError] = useState<unknown>();
  const isInFlight = useRef(false);

  function getErrors(values: Values): Record<string, string> {
    const issues = schema.safeParse(values).error?.issues ?? [];
    // Reversed so that the first issue of each field wins.
    return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]).reverse());
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: getErrors,
    onSubmit: async (values) => onSubmit(schema.parse(values)),
  });

  const focusField = (name: string) => inputRefs.get(name)?.current?.focus();

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setSubmitError(undefined);
    const errors = getErrors(formik.values);
    const firstInvalidName = fieldNames.find((name) => name in errors);
    if (firstInvalidName !== undefined) focusField(firstInvalidName);
    await formik.submitForm().catch(setSubmitError);
    isInFlight.current = false;
  }

  /** Returns the props that bind a `TextField` to the field `name`. Enter moves to a later empty field or submits. */
  function getFieldProps(name: keyof Values & string) {
    const laterNames = fieldNames.slice(fieldNames.indexOf(name) + 1);
    const nextName = laterNames.find((laterName) => formik.values[laterName] === '');
    return {
      ref: inputRefs.get(name),
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
      submitBehavior: 'submit',
      // react-native-web reads only this older form of `submitBehavior`.
      blurOnSubmit: false,
      enterKeyHint: nextName === undefined ? 'done' : 'next',
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      onSubmitEditing: nextName === undefined ? submit : () => focusField(nextName),
    } as const;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitError,
    submit,
    focusField,
    getFieldProps,
  };
}
