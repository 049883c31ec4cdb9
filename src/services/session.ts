import { Keyboard } from 'react-native';

import { clearSessionStore, useSessionStore } from '@/stores/sessionStore';

import { closeSession } from './api';
import { queryClient } from './queryClient';

let abortController = new AbortController();

/** Returns the signal that the next `resetSession` aborts. */
export function getSessionSignal(): AbortSignal {
  return abortController.signal;
}

/** Removes everything about the current person and returns to the first screen. */
export function resetSession(): void {
  const { session } = useSessionStore.getState();
  abortController.abort();
  abortController = new AbortController();
  queryClient.clear();
  clearSessionStore();
  Keyboard.dismiss();

  if (session) {
    closeSession({ headers: { 'X-Session-Token': session.token } }).catch(() => {
      // The token is gone from the device, and the server expires the session by itself.
    });
  }
}
