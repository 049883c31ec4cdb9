import { replayClockEvents } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useDeviceStore } from '@/stores/deviceStore';
import { createMutex } from '@/utils/mutex';

import { type ClockQueue, peekEvents, removeEvents } from './clockQueue';

const BATCH_SIZE = 25;

const runExclusive = createMutex();

/** Sends the queued events in order, after any running replay. A failure rejects and keeps the unsent events. */
export function replayQueue(queue: ClockQueue): Promise<void> {
  return runExclusive(async () => {
    let events = await peekEvents(queue, BATCH_SIZE);
    while (events.length > 0 && isBoundToLocation(queue.locationId)) {
      // With its own signal, the request is not aborted by a session reset.
      await replayClockEvents({ body: { events }, signal: new AbortController().signal });
      await removeEvents(queue, events);
      void queryClient.invalidateQueries();
      events = await peekEvents(queue, BATCH_SIZE);
    }
  });
}

function isBoundToLocation(locationId: string): boolean {
  return useDeviceStore.getState().binding?.location.id === locationId;
}
