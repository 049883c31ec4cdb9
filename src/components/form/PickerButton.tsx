import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, IconButton, type IconName, Text, Touchable } from '@/components/common';

import { inputStyles } from './inputStyles';

type PickerButtonProps = {
  label: string;
  valueText: string | null | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
  /** Offered in place of the icon while there is a value. */
  onClear?: () => void;
};

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  invalid,
  onPress,
  onClear,
}: PickerButtonProps) {
  const clearButton = valueText && onClear && (
    <IconButton
      color="inputBorder"
      icon="close-circle"
      label={`Clear ${label}`}
      onPress={onClear}
      style={styles.clearButton}
    />
  );

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        onPress={handlePress}
        style={[inputStyles.box, invalid && inputStyles.invalid]}
      >
        <Text
          color={valueText ? 'text' : 'textMuted'}
          style={styles.value}
          weight={valueText ? 'medium' : 'regular'}
        >
          {valueText || placeholder}
        </Text>
        <Icon color={clearButton ? 'transparent' : 'textMuted'} name={icon} size={20} />
      </Touchable>
      {clearButton || null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  value: { flex: 1 },
  clearButton: { position: 'absolute', right: 0 },
});
