import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useLocation } from '@/hooks/useLocation';
import { extendSession } from '@/services/api';
import { resetSession } from '@/services/session';
import { getIdleDurationMs, recordActivity } from '@/stores/idleStore';
import { useSessionStore } from '@/stores/sessionStore';

import { IdleWarningSheet } from './IdleWarningSheet';

const WARNING_DURATION_MS = 15_000;
const CHECK_INTERVAL_MS = 500;
const SESSION_EXTENSION_INTERVAL_MS = 5 * 60 * 1000;

/** While mounted, warns before the location's idle timeout and then resets the session. */
export function IdleTimer() {
  const timeoutMs = useLocation().idleTimeoutSec * 1000;
  // Once the warning shows, its deadline is fixed: the touch that presses one of its buttons must not close it.
  const [warningDeadline, setWarningDeadline] = useState<number | null>(null);

  useEffect(() => recordActivity(), []);

  useEffect(() => {
    function checkIdleDuration() {
      const remainingMs =
        warningDeadline === null ? timeoutMs - getIdleDurationMs() : warningDeadline - Date.now();
      if (remainingMs <= 0) resetSession();
      else if (warningDeadline === null && remainingMs <= WARNING_DURATION_MS)
        setWarningDeadline(Date.now() + remainingMs);
    }
    const timer = setInterval(checkIdleDuration, CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', checkIdleDuration);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
    };
  }, [timeoutMs, warningDeadline]);

  // Someone filling in a long form makes no calls, and their session must not expire on the server.
  useEffect(() => {
    const timer = setInterval(() => {
      if (useSessionStore.getState().session) void extendSession({ throwOnError: false });
    }, SESSION_EXTENSION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function handleContinue() {
    recordActivity();
    setWarningDeadline(null);
  }

  if (warningDeadline === null) return null;
  return (
    <IdleWarningSheet
      deadline={warningDeadline}
      durationMs={WARNING_DURATION_MS}
      onContinue={handleContinue}
    />
  );
}
