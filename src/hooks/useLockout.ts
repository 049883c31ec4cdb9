import { useState } from 'react';

import { getApiError } from '@/services/api';
import { formatCountdown } from '@/utils/dates';

import { useCountdown } from './useCountdown';

type Lockout = {
  isLocked: boolean;
  /** The running countdown, while locked. */
  message: string | undefined;
  /** Starts the countdown and returns true if `error` is the server's `locked` refusal. */
  startIfLocked: (error: unknown) => boolean;
};

export function useLockout(): Lockout {
  const [lockedUntil, setLockedUntil] = useState<number | null>(null);
  const secondsLeft = useCountdown(lockedUntil);
  const isLocked = secondsLeft > 0;

  function startIfLocked(error: unknown): boolean {
    const { retryAfterSec } = getApiError(error).details;
    if (retryAfterSec === undefined) return false;
    setLockedUntil(Date.now() + retryAfterSec * 1000);
    return true;
  }

  const message = isLocked ? `Too many tries. Try again in ${formatCountdown(secondsLeft)}.` : undefined;
  return { isLocked, message, startIfLocked };
}
