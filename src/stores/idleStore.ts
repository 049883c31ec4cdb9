import { create } from 'zustand';

const MAX_PAUSE_MS = 2 * 60 * 1000;

type IdleState = { lastActivityAt: number; pausedAt: number | null };

export const useIdleStore = create<IdleState>(() => ({ lastActivityAt: Date.now(), pausedAt: null }));

export function recordActivity(): void {
  useIdleStore.setState({ lastActivityAt: Date.now() });
}

export function pauseIdleTimer(): void {
  useIdleStore.setState({ pausedAt: Date.now() });
}

export function resumeIdleTimer(): void {
  useIdleStore.setState({ lastActivityAt: Date.now(), pausedAt: null });
}

/** Reads the clock instead of counting ticks, so that time spent in the background counts. */
export function getIdleDurationMs(): number {
  const { lastActivityAt, pausedAt } = useIdleStore.getState();
  const idleSince = pausedAt === null ? lastActivityAt : Math.max(lastActivityAt, pausedAt + MAX_PAUSE_MS);
  return Math.max(0, Date.now() - idleSince);
}
