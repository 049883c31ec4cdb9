import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants';

type ScreenSize = {
  /** Room for two panels side by side. */
  isWide: boolean;
  /** A small phone, or a small tablet in landscape. */
  isShort: boolean;
  /** A full-size tablet in either orientation. */
  isLarge: boolean;
};

export function useScreenSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const isShort = height < breakpoints.shortHeight;
  return {
    isWide: width >= breakpoints.wideWidth,
    isShort,
    isLarge: width >= breakpoints.tabletWidth && !isShort,
  };
}
