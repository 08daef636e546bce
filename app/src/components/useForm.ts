import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import type * as z from 'zod';

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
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
  const [submitError, setSubmitError] = useState<unknown>();
  const isInFlight = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      // Reversed so that the first issue of each field wins.
      return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]).reverse());
    },
    onSubmit: async (values) => onSubmit(schema.parse(values)),
  });

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setSubmitError(undefined);
    await formik.submitForm().catch(setSubmitError);
    isInFlight.current = false;
  }

  /** Returns the props that bind a `TextField` to the field `name`. */
  function getFieldProps(name: keyof Values & string) {
    return {
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      onSubmitEditing: submit,
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitError,
    submit,
    getFieldProps,
  };
}
