import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/common';
import { colors, fontFamilies, MAX_FONT_SCALE, sizes, spacing } from '@/constants';
import { recordActivity } from '@/stores/idleStore';
import { useSessionStore } from '@/stores/sessionStore';

import { inputStyles } from './inputStyles';

export type InputProps = Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> & {
  label: string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit after the text, such as "lb". */
  suffix?: string;
  invalid?: boolean;
  onBlur?: () => void;
};

/** A text box that neither offers nor remembers what other people typed at the kiosk. */
export function Input({
  label,
  icon,
  suffix,
  invalid = false,
  onBlur,
  onChangeText,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  // Owners get no clipboard, which would carry text from one person to the next.
  const isOwnerFlow = useSessionStore((state) => state.flow !== null);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  function handleChangeText(text: string) {
    recordActivity();
    onChangeText?.(text);
  }

  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, invalid && inputStyles.invalid]}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        contextMenuHidden={isOwnerFlow}
        importantForAutofill="no"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onBlur={handleBlur}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        placeholderTextColor={colors.textMuted}
        spellCheck={false}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        textContentType="none"
        {...inputProps}
      />
      {suffix ? <Text color="textMuted">{suffix}</Text> : null}
      {icon && <Icon color="textMuted" name={icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  multiline: { maxHeight: 240, minHeight: 110, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
