import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/constants';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useScreenSize } from '@/hooks/useScreenSize';

import { SheetPortal } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';

const OPEN_DURATION_MS = 250;
const SLIDE_DISTANCE = 120;

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /** For content that draws its own title. */
  hideHeader?: boolean;
  /** With false, the sheet is tall and `children` bring their own scrolling list. */
  scrollable?: boolean;
}>;

/** A bottom sheet, centred on a wide screen. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  useHardwareBack(true, props.onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <SheetPortal>
      <SheetSurface {...props} />
    </SheetPortal>
  );
}

function SheetSurface({
  title,
  onClose,
  footer,
  hideHeader = false,
  scrollable = true,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { isWide } = useScreenSize();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useEffect(() => progress.set(withTiming(1, { duration: OPEN_DURATION_MS })), [progress]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View style={[styles.scrim, fadeStyle]}>
        <Pressable accessible={false} onPress={onClose} style={styles.fill} tabIndex={-1} />
      </Animated.View>
      <View style={[styles.anchor, isWide && styles.wideAnchor, { marginTop: insets.top + spacing.xl }]}>
        <Animated.View
          aria-label={title}
          aria-modal
          role="dialog"
          style={[
            styles.surface,
            isWide ? styles.wideSurface : { paddingBottom: insets.bottom + spacing.screen },
            !scrollable && styles.tallSurface,
            slideStyle,
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          {!hideHeader && (
            <Row style={styles.header}>
              <Text role="heading" style={styles.fill} variant="heading">
                {title}
              </Text>
              <IconButton color="textMuted" icon="close" label="Close" onPress={onClose} />
            </Row>
          )}
          {scrollable ? (
            <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  anchor: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideAnchor: { justifyContent: 'center', marginBottom: spacing.xl },
  surface: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: sizes.column,
    paddingTop: spacing.md,
    width: '100%',
  },
  wideSurface: {
    borderRadius: radii.sheet,
    maxWidth: 540,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
  tallSurface: { height: 680 },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    height: 5,
    width: 44,
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.screen },
});
