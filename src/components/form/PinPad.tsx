import { type PropsWithChildren, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon, Row, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PinEntry } from '@/hooks/usePinEntry';
import { useScreenSize } from '@/hooks/useScreenSize';

import { Keypad } from './Keypad';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

type PinPadProps = PropsWithChildren<{ entry: PinEntry; label: string }>;

/** Masked digits, their error, then `children`, over a keypad. It fills the height that it is given. */
export function PinPad({ entry, label, children }: PinPadProps) {
  const { code, maxLength, errorMessage, failureCount, isLocked, isSubmitting, changeCode } = entry;
  const { isShort } = useScreenSize();
  const inputRef = useRef<OtpInputRef>(null);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const cellWidth = maxLength === 4 ? 60 : 44;

  // The countdown changes every second, which would keep a screen reader talking.
  useAnnouncement(isLocked ? 'Too many tries. Please wait.' : errorMessage);
  useEffect(() => inputRef.current?.setValue(code), [code]);
  useEffect(() => {
    if (failureCount === 0) return;
    shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 60 }))));
  }, [failureCount, shakeOffset]);

  return (
    <View style={styles.container}>
      <View style={styles.display}>
        <Animated.View
          accessible
          aria-label={`${label}, ${code.length} entered`}
          role="group"
          style={[styles.cells, shakeStyle]}
        >
          <OtpInput
            focusColor={colors.primary}
            hideStick
            numberOfDigits={maxLength}
            ref={inputRef}
            secureTextEntry
            textInputProps={{ 'aria-label': label, autoComplete: 'off', autoFocus: false, editable: false }}
            textProps={{ allowFontScaling: false }}
            theme={{
              containerStyle: { gap: maxLength === 4 ? spacing.md : spacing.sm, justifyContent: 'center' },
              pinCodeContainerStyle: {
                ...styles.cell,
                height: isShort ? 52 : cellWidth + 10,
                width: cellWidth,
              },
              focusedPinCodeContainerStyle: styles.focusedCell,
              pinCodeTextStyle: styles.dot,
            }}
          />
        </Animated.View>
        <Row gap="xs" style={styles.status}>
          {isSubmitting && <ActivityIndicator aria-label="Checking" color={colors.primary} />}
          {!isSubmitting && errorMessage ? (
            <>
              <Icon color="error" name={isLocked ? 'lock-closed' : 'alert-circle'} size={18} />
              <Text align="center" color="error" role="alert" style={styles.error} variant="caption">
                {errorMessage}
              </Text>
            </>
          ) : null}
        </Row>
        {children}
      </View>
      <Keypad disabled={isLocked || isSubmitting} onChange={changeCode} value={code} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  display: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  cells: { pointerEvents: 'none' },
  cell: { borderColor: colors.inputBorder, borderRadius: radii.input },
  focusedCell: { borderWidth: 2 },
  dot: { color: colors.text, fontSize: 40, lineHeight: 48 },
  status: { minHeight: 24 },
  error: { flexShrink: 1 },
});
