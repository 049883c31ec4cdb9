import { useScreenSize } from '@/hooks/useScreenSize';

/** Tells whether an Admin screen fits columns side by side, as on a tablet in either orientation. */
export function useIsMultiColumn(): boolean {
  const { isWide, isLarge } = useScreenSize();
  return isWide || isLarge;
}
