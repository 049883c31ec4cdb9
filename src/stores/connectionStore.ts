import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
