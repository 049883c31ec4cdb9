import { useEffect } from 'react';

import { pauseIdleTimer, resumeIdleTimer } from '@/stores/idleStore';

/** Pauses the idle timer while `isPaused`, for at most two minutes. */
export function useIdlePause(isPaused: boolean): void {
  useEffect(() => {
    if (!isPaused) return undefined;
    pauseIdleTimer();
    return resumeIdleTimer;
  }, [isPaused]);
}
