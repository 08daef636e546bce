import { clamp, createIntegerSchema, parseTypedNumber } from '@tactus/core';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { FieldScopeContext } from './FieldScope';

export interface NumberDraftOptions {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** Called on enter, on blur and after a step; never on a keystroke. */
  onCommit: (value: number) => void;
  /** Called on enter, after a valid commit. */
  onSubmit?: (value: number) => void;
  /** Delay after the last step before it is committed. Without it, each step is committed at once. */
  stepDelayMs?: number;
  /** Returns the error message for a value that is in range but not acceptable. */
  validate?: (value: number) => string | undefined;
}

/** Holds the text of a number field between edits and commits. */
export function useNumberDraft({
  label,
  value,
  minimum,
  maximum,
  onCommit,
  onSubmit,
  stepDelayMs,
  validate,
}: NumberDraftOptions) {
  const [draft, setDraft] = useState<{ text: string; isStep?: boolean; error?: string }>();

  function commitText(text: string): boolean {
    const typedValue = parseTypedNumber(text);
    const rangeError = createIntegerSchema(label, minimum, maximum).safeParse(typedValue).error?.issues[0]
      ?.message;
    const error = rangeError ?? validate?.(typedValue);
    setDraft(error === undefined ? undefined : { text, error });
    if (error === undefined && typedValue !== value) onCommit(typedValue);
    return error === undefined;
  }

  const commitDraft = () => draft === undefined || commitText(draft.text);
  const commitLatestDraft = useEffectEvent(commitDraft);

  const fields = use(FieldScopeContext);
  useEffect(() => {
    const commitField = () => commitLatestDraft();
    fields.add(commitField);
    return () => void fields.delete(commitField);
  }, [fields]);

  useEffect(() => {
    if (!draft?.isStep) return undefined;
    const timer = setTimeout(() => commitLatestDraft(), stepDelayMs);
    return () => clearTimeout(timer);
  }, [draft, stepDelayMs]);

  function submitDraft(): void {
    if (commitDraft()) onSubmit?.(draft ? parseTypedNumber(draft.text) : value);
  }

  function stepValue(increment: number): void {
    const typedValue = parseTypedNumber(draft?.text ?? '');
    const text = String(
      clamp((Number.isInteger(typedValue) ? typedValue : value) + increment, minimum, maximum),
    );
    if (stepDelayMs === undefined) commitText(text);
    else setDraft({ text, isStep: true });
  }

  return {
    text: draft?.text ?? String(value),
    error: draft?.error,
    changeText: (text: string) => setDraft({ text }),
    commitDraft,
    submitDraft,
    stepValue,
  };
}
