import { create } from 'zustand';

import type { OwnerFlow } from '@/constants';
import type { OwnerProfile } from '@/services/api/generated';

export type Session =
  | { kind: 'owner'; token: string; owner: OwnerProfile }
  | { kind: 'staff'; token: string; staffName: string }
  | { kind: 'admin'; token: string };

type SessionState = {
  session: Session | null;
  flow: OwnerFlow | null;
  /** The navigator's React key: a new value unmounts every screen, form and sheet. */
  resetCount: number;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, flow: null, resetCount: 0 }));

export function startSession(session: Session): void {
  useSessionStore.setState({ session });
}

export function selectFlow(flow: OwnerFlow): void {
  useSessionStore.setState({ flow });
}

export function clearSessionStore(): void {
  useSessionStore.setState(({ resetCount }) => ({ session: null, flow: null, resetCount: resetCount + 1 }));
}

export function getSelectedFlow(): OwnerFlow {
  return useSessionStore.getState().flow ?? 'register';
}

export function updateSessionOwner(owner: OwnerProfile): void {
  useSessionStore.setState(({ session }) =>
    session?.kind === 'owner' ? { session: { ...session, owner } } : {},
  );
}
