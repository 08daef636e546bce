import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { warnBeforeUnload } from '../platform/location';

type InputRef = RefObject<TextInput | null>;

/** Registers an input that holds typed text, and returns the function that unregisters it. */
type RegisterEditedInput = (inputRef: InputRef) => () => void;

/** Null outside a dialog. */
export const EditedInputsContext = createContext<RegisterEditedInput | null>(null);

/** Registers `inputRef` with the enclosing dialog while `text` is neither blank nor its initial value. */
export function useEditedInputRegistration(inputRef: InputRef, text: string): void {
  const registerEditedInput = use(EditedInputsContext);
  const [initialText] = useState(text);
  const isEdited = text !== initialText && text.trim() !== '';

  useEffect(
    () => (isEdited ? registerEditedInput?.(inputRef) : undefined),
    [inputRef, isEdited, registerEditedInput],
  );
}

/** Makes a dialog ask before `onClose`, or the browser's Back button, discards typed text. */
export function useDiscardConfirmation(onClose: () => void) {
  const navigation = use(NavigationContext);
  const [editedInputs] = useState(() => new Set<InputRef>());
  const [isConfirming, setIsConfirming] = useState(false);

  const registerEditedInput = useCallback<RegisterEditedInput>(
    (inputRef) => {
      editedInputs.add(inputRef);
      const removeUnloadWarning = warnBeforeUnload();
      return () => {
        editedInputs.delete(inputRef);
        removeUnloadWarning?.();
        if (editedInputs.size === 0) setIsConfirming(false);
      };
    },
    [editedInputs],
  );

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK' || editedInputs.size === 0) return;
        event.preventDefault();
        setIsConfirming(true);
      }),
    [editedInputs, navigation],
  );

  function requestClose(): void {
    if (editedInputs.size > 0) setIsConfirming(true);
    else onClose();
  }

  function resumeEditing(): void {
    const [firstInputRef] = editedInputs;
    firstInputRef?.current?.focus();
    setIsConfirming(false);
  }

  return { registerEditedInput, isConfirming, requestClose, resumeEditing };
}
