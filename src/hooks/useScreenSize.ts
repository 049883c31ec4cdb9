import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants';

export function useScreenSize(): { isWide: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= breakpoints.wideWidth, isShort: height < breakpoints.shortHeight };
}
