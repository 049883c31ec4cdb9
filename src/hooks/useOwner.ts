import type { OwnerProfile } from '@/services/api';
import { useSessionStore } from '@/stores/sessionStore';

export function useOwner(): OwnerProfile {
  const session = useSessionStore((state) => state.session);
  if (session?.kind !== 'owner') throw new Error('useOwner requires an owner session');
  return session.owner;
}
