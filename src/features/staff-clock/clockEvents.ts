import { randomUUID } from 'expo-crypto';

import { isRefusal, recordClockEvent, type TimeEntry } from '@/services/api';
import { getServerTime } from '@/stores/deviceStore';

import { type ClockEvent, type ClockQueue, enqueueEvent } from './clockQueue';
import type { PinOrBadge } from './credential';
import { replayQueue } from './replayQueue';

export type ClockAction = ClockEvent['action'];

export type ClockResult = { status: 'recorded'; entry: TimeEntry } | { status: 'queued'; event: ClockEvent };

/** `occurredAt` is the device's time, corrected by its last known offset from the server's. */
export function createClockEvent(action: ClockAction): ClockEvent {
  return { eventId: randomUUID(), action, occurredAt: new Date(getServerTime()).toISOString() };
}

/**
 * Records `event` in the current staff session, after the events that are already queued.
 * If the outcome is unknown, it is queued under the same `eventId`, which the server applies once.
 */
export async function sendClockEvent(
  queue: ClockQueue,
  event: ClockEvent,
  credential: PinOrBadge,
): Promise<ClockResult> {
  try {
    await replayQueue(queue);
    const { data: entry } = await recordClockEvent({
      body: { eventId: event.eventId, action: event.action },
    });
    return { status: 'recorded', entry };
  } catch (error) {
    if (isRefusal(error)) throw error;
    await enqueueEvent(queue, event, credential);
    return { status: 'queued', event };
  }
}
