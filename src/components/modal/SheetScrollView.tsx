import { type PropsWithChildren, useEffect, useRef } from 'react';
import { ScrollView, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '@/constants';

/** Leaves room for the field's hint or error. */
const INPUT_BOTTOM_MARGIN = spacing.xxl;

type SheetScrollViewProps = PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>;

/**
 * Scrolls the focused input back into view after the keyboard has shrunk the sheet. `KeyboardAwareScrollView`
 * assumes a frame that stays still, so it would overshoot by the distance that the sheet rose.
 */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewportHeight.current);
          if (scrollOffset.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      tabIndex={0}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
