import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants';

type ScreenSize = {
  /** Room for two panels side by side. */
  isWide: boolean;
  /** A small phone, or a small tablet in landscape. */
  isShort: boolean;
  /** Wide or large: room for two columns of sections. */
  isTablet: boolean;
  /** A full-size tablet in either orientation. */
  isLarge: boolean;
};

export function useScreenSize(): ScreenSize {
  const { width, height } = useWindowDimensions();
  const isShort = height < breakpoints.shortHeight;
  const isWide = width >= breakpoints.wideWidth;
  const isLarge = width >= breakpoints.tabletWidth && !isShort;
  return { isWide, isShort, isTablet: isWide || isLarge, isLarge };
}
