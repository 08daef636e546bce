import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { warnBeforeUnload } from '../platform/location';

type InputRef = RefObject<TextInput | null>;

/** The inputs of the enclosing dialog that hold typed text. Null outside a dialog. */
export const EditedInputsContext = createContext<Set<InputRef> | null>(null);

/** Registers `inputRef` with the enclosing dialog while `text` is neither blank nor its initial value. */
export function useEditedInputRegistration(inputRef: InputRef, text: string): void {
  const editedInputs = use(EditedInputsContext);
  const [initialText] = useState(text);
  const isEdited = text !== initialText && text.trim() !== '';

  useEffect(() => {
    if (!editedInputs || !isEdited) return undefined;
    editedInputs.add(inputRef);
    const removeUnloadWarning = warnBeforeUnload();
    return () => {
      editedInputs.delete(inputRef);
      removeUnloadWarning?.();
    };
  }, [editedInputs, inputRef, isEdited]);
}

/** Makes a dialog ask before `onClose`, or the browser's Back button, discards typed text. */
export function useDiscardConfirmation(onClose: () => void) {
  const navigation = use(NavigationContext);
  const [editedInputs] = useState(() => new Set<InputRef>());
  const [isConfirming, setIsConfirming] = useState(false);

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

  return { editedInputs, isConfirming, requestClose, resumeEditing };
}
