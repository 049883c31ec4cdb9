import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

import { DoubleTapGuard } from './DoubleTapGuard';

export type ScreenBodyProps = PropsWithChildren<{
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** With false, `children` bring their own scrolling list. */
  scrollable?: boolean;
}>;

type LayoutProps = { maxWidth?: number; padding?: number; background?: 'surface' | 'background' };

export function ScreenBody({
  footer,
  scrollable = true,
  maxWidth = sizes.column,
  padding = spacing.screen,
  background = 'surface',
  children,
}: ScreenBodyProps & LayoutProps) {
  const { bottom } = useSafeAreaInsets();
  const { isShort, isWide } = useScreenSize();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = !scrollable || contentHeight > viewportHeight + 1;
  const columnStyle = [styles.column, { maxWidth: maxWidth + 2 * padding, paddingHorizontal: padding }];
  const bottomPadding = bottom + (isShort ? spacing.md : isWide ? spacing.xxl : spacing.screen);
  const contentStyle = [columnStyle, { paddingBottom: footer ? spacing.sm : bottomPadding }];

  return (
    <>
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          style={styles.fill}
          tabIndex={overflows ? 0 : undefined}
        >
          <View
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            style={[contentStyle, styles.scrollContent]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[columnStyle, styles.fill, !footer && { paddingBottom: bottom }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors[background] }, overflows && styles.dividedFooter]}
        >
          <View style={[columnStyle, { paddingBottom: bottomPadding }]}>{footer}</View>
          <DoubleTapGuard />
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { alignSelf: 'center', gap: spacing.md, width: '100%' },
  footer: { borderTopColor: colors.transparent, borderTopWidth: 1, paddingTop: spacing.md },
  dividedFooter: { borderTopColor: colors.border },
});
