import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants';

import { OfflineBanner } from './OfflineBanner';

type ScreenFrameProps = PropsWithChildren<{ background?: 'surface' | 'background' }>;

/** The top and side safe areas, and the offline banner. `ScreenBody` covers the bottom safe area. */
export function ScreenFrame({ background = 'surface', children }: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingLeft: left, paddingRight: right, paddingTop: top };
  return (
    <View style={[styles.frame, insetStyle, { backgroundColor: colors[background] }]}>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
