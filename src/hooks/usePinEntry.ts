import { useState } from 'react';

import { getErrorMessage } from '@/services/api';

import { useLockout } from './useLockout';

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
  const lockout = useLockout();

  async function submitCode(submittedCode: string) {
    setIsSubmitting(true);
    try {
      await onSubmit(submittedCode);
      setFailureMessage(undefined);
    } catch (error) {
      setFailureMessage(lockout.startIfLocked(error) ? undefined : getErrorMessage(error));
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
    errorMessage: lockout.message ?? failureMessage,
    failureCount,
    isLocked: lockout.isLocked,
    isSubmitting,
    canSubmit: code.length >= MIN_LENGTH && !lockout.isLocked,
    changeCode,
    submit: () => void submitCode(code),
  };
}
