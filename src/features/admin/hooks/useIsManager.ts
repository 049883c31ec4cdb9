import { useSessionStore } from '@/stores/sessionStore';

/** Tells the holder of the admin PIN from a staff member on a desk device. */
export function useIsManager(): boolean {
  return useSessionStore((state) => state.session?.kind === 'admin');
}
