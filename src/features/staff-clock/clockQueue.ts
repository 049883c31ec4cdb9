/** Unsent clock events: one list per location in AsyncStorage, and each credential in secure storage. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { SecureStorage } from '@/adapters/types';
import type { QueuedClockEvent, StaffCredential } from '@/services/api';
import { createMutex } from '@/utils/mutex';

import type { PinOrBadge } from './credential';

export type ClockQueue = { locationId: string; secureStorage: SecureStorage };

export type ClockEvent = Omit<QueuedClockEvent, keyof StaffCredential>;

export const useClockQueueStore = create(() => ({ eventCount: 0 }));

const runExclusive = createMutex();

export function loadEventCount(queue: ClockQueue): Promise<void> {
  return runExclusive(async () => {
    useClockQueueStore.setState({ eventCount: (await readEvents(queue)).length });
  });
}

export function enqueueEvent(queue: ClockQueue, event: ClockEvent, credential: PinOrBadge): Promise<void> {
  return runExclusive(async () => {
    await queue.secureStorage.setItem(getCredentialKey(event), JSON.stringify(credential));
    await writeEvents(queue, [...(await readEvents(queue)), event]);
  });
}

/** An event whose credential is missing is returned without one, and the server holds it for review. */
export async function peekEvents(queue: ClockQueue, maxCount: number): Promise<QueuedClockEvent[]> {
  const events = (await readEvents(queue)).slice(0, maxCount);
  return Promise.all(
    events.map(async (event) => {
      const credentialJson = await queue.secureStorage.getItem(getCredentialKey(event));
      return { ...event, ...JSON.parse(credentialJson ?? '{}') };
    }),
  );
}

/** Removes the credentials first, so that an interruption leaves only events that the server skips as duplicates. */
export function removeEvents(queue: ClockQueue, sentEvents: ClockEvent[]): Promise<void> {
  const sentEventIds = new Set(sentEvents.map((event) => event.eventId));
  return runExclusive(async () => {
    await Promise.all(sentEvents.map((event) => queue.secureStorage.removeItem(getCredentialKey(event))));
    const remainingEvents = (await readEvents(queue)).filter((event) => !sentEventIds.has(event.eventId));
    await writeEvents(queue, remainingEvents);
  });
}

async function readEvents(queue: ClockQueue): Promise<ClockEvent[]> {
  return JSON.parse((await AsyncStorage.getItem(getEventsKey(queue))) ?? '[]');
}

async function writeEvents(queue: ClockQueue, events: ClockEvent[]): Promise<void> {
  await AsyncStorage.setItem(getEventsKey(queue), JSON.stringify(events));
  useClockQueueStore.setState({ eventCount: events.length });
}

function getEventsKey({ locationId }: ClockQueue): string {
  return `wagdesk.clockQueue.${locationId}`;
}

function getCredentialKey({ eventId }: ClockEvent): string {
  return `wagdesk.clockCredential.${eventId}`;
}
