import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';

const FEEDBACK_DURATION_MS = 3000;

/** Copies `text` on request. `isCopied` or `hasFailed` then stays true for `FEEDBACK_DURATION_MS`. */
export function useClipboardCopy(text: string) {
  const { mutate, data, isError, reset } = useMutation({ mutationFn: () => setStringAsync(text) });
  const isCopied = data === true;
  const hasFailed = data === false || isError;

  useEffect(() => {
    if (!isCopied && !hasFailed) return undefined;
    const timer = setTimeout(reset, FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isCopied, reset]);

  return { copyText: mutate, isCopied, hasFailed };
}
