import { create } from 'zustand';

const MAX_PAUSE_MS = 2 * 60 * 1000;

type IdleState = { lastActivityAt: number; pausedAt: number; pauseCount: number };

export const useIdleStore = create<IdleState>(() => ({
  lastActivityAt: Date.now(),
  pausedAt: 0,
  pauseCount: 0,
}));

export function recordActivity(): void {
  useIdleStore.setState({ lastActivityAt: Date.now() });
}

export function pauseIdleTimer(): void {
  useIdleStore.setState(({ pauseCount }) => ({ pausedAt: Date.now(), pauseCount: pauseCount + 1 }));
}

export function resumeIdleTimer(): void {
  useIdleStore.setState(({ pauseCount }) => ({ lastActivityAt: Date.now(), pauseCount: pauseCount - 1 }));
}

/** Reads the clock instead of counting ticks, so that time spent in the background counts. */
export function getIdleDurationMs(): number {
  const { lastActivityAt, pausedAt, pauseCount } = useIdleStore.getState();
  const idleSince = pauseCount === 0 ? lastActivityAt : Math.max(lastActivityAt, pausedAt + MAX_PAUSE_MS);
  return Math.max(0, Date.now() - idleSince);
}
