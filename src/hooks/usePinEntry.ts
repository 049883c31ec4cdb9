import { useState } from 'react';

import { getApiError, getErrorMessage } from '@/services/api';
import { formatCountdown } from '@/utils/dates';

import { useCountdown } from './useCountdown';

const MIN_LENGTH = 4;

type PinEntryOptions = {
  /** With 4, the code submits by itself. With 6, it has 4 to 6 digits and the screen calls `submit`. */
  maxLength: 4 | 6;
  onSubmit: (code: string) => Promise<unknown>;
};

export type PinEntry = {
  code: string;
  maxLength: 4 | 6;
  errorMessage: string | undefined;
  failureCount: number;
  isLocked: boolean;
  isSubmitting: boolean;
  canSubmit: boolean;
  changeCode: (code: string) => void;
  submit: () => void;
};

/** The state behind a `PinPad`: the typed digits, their submission, and the countdown of a lockout. */
export function usePinEntry({ maxLength, onSubmit }: PinEntryOptions): PinEntry {
  const [code, setCode] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const [failureCount, setFailureCount] = useState(0);
  const [lockedUntil, setLockedUntil] = useState<number | null>(null);
  const lockedSeconds = useCountdown(lockedUntil);
  const isLocked = lockedSeconds > 0;

  async function submitCode(submittedCode: string) {
    setIsSubmitting(true);
    try {
      await onSubmit(submittedCode);
      setFailureMessage(undefined);
    } catch (error) {
      const { retryAfterSec } = getApiError(error).details;
      setLockedUntil(retryAfterSec ? Date.now() + retryAfterSec * 1000 : null);
      setFailureMessage(retryAfterSec ? undefined : getErrorMessage(error));
      setFailureCount((count) => count + 1);
    }
    setCode('');
    setIsSubmitting(false);
  }

  function changeCode(nextCode: string) {
    if (nextCode.length > maxLength) return;
    setCode(nextCode);
    if (maxLength === MIN_LENGTH && nextCode.length === maxLength) void submitCode(nextCode);
  }

  return {
    code,
    maxLength,
    errorMessage: isLocked
      ? `Too many tries. Try again in ${formatCountdown(lockedSeconds)}.`
      : failureMessage,
    failureCount,
    isLocked,
    isSubmitting,
    canSubmit: code.length >= MIN_LENGTH && !isLocked,
    changeCode,
    submit: () => void submitCode(code),
  };
}
