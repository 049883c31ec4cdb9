import { useEffect } from 'react';

import { useIsOnline } from '@/stores/connectionStore';

import { loadEventCount, useClockQueueStore } from '../clockQueue';
import { replayQueue } from '../replayQueue';

import { useClockQueue } from './useClockQueue';

const RETRY_INTERVAL_MS = 15_000;

/** Replays queued clock events whenever there are any and the device is online. */
export function useClockQueueReplay(): void {
  const queue = useClockQueue();
  const isOnline = useIsOnline();
  const hasEvents = useClockQueueStore((state) => state.eventCount > 0);

  useEffect(() => {
    void loadEventCount(queue);
  }, [queue]);

  useEffect(() => {
    if (!isOnline || !hasEvents) return undefined;
    function startReplay() {
      replayQueue(queue).catch(() => {
        // The events stay queued for the next interval or reconnection.
      });
    }
    startReplay();
    const timer = setInterval(startReplay, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, isOnline, hasEvents]);
}
