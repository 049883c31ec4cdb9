import { io } from 'socket.io-client';

import { useDeviceStore } from '@/stores/deviceStore';
import { useSessionStore } from '@/stores/sessionStore';

import { client } from './api/generated/client.gen';
import { queryClient, waitForRefetch } from './queryClient';

/** One write emits an event for each topic that it changed; those within this window share a refetch. */
const COALESCE_WINDOW_MS = 250;

/** Refetches the open queries whenever the location's data changes, until the returned function is called. */
export function subscribeToChanges(): (() => void) | undefined {
  const { baseURL } = client.getConfig();
  const deviceToken = useDeviceStore.getState().binding?.token;
  const sessionToken = useSessionStore.getState().session?.token;
  if (!baseURL || !deviceToken || !sessionToken) return undefined;

  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  async function refetchQueries() {
    // Invalidation cancels fetches in flight, so frequent events could keep a slow one from ever finishing.
    await waitForRefetch();
    refetchTimer = undefined;
    await queryClient.invalidateQueries();
  }

  function scheduleRefetch() {
    refetchTimer ??= setTimeout(refetchQueries, COALESCE_WINDOW_MS);
  }

  // Socket.IO would read a path prefix in the URL as a namespace.
  const { origin, pathname } = new URL(baseURL);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: { deviceToken, sessionToken },
  });
  socket.on('changed', scheduleRefetch);
  // The server does not replay the events that it emitted while this device was disconnected.
  socket.on('connect', scheduleRefetch);

  return () => {
    clearTimeout(refetchTimer);
    socket.disconnect();
  };
}
