import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, radii, sizes } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

type KeypadProps = {
  value: string;
  onChange: (value: string) => void;
  /** The bottom-left key. Without one, that key clears the value. */
  extraCharacter?: '+' | '.';
  disabled?: boolean;
};

export function Keypad({ value, onChange, extraCharacter, disabled = false }: KeypadProps) {
  const { isShort, isLarge, isWide } = useScreenSize();
  const tallKeyHeight = isLarge && !isWide ? 96 : sizes.keypadKey;
  const gap = isShort ? 6 : 10;
  const rowStyle = [styles.row, { gap, height: isShort ? sizes.touchTarget : tallKeyHeight }];

  const renderCharacterKey = (character: string) => (
    <Touchable
      disabled={disabled}
      key={character}
      onPress={() => onChange(value + character)}
      style={[styles.key, character !== extraCharacter && styles.digitKey]}
    >
      <Text maxFontSizeMultiplier={1.2} style={styles.character} weight="medium">
        {character}
      </Text>
    </Touchable>
  );

  return (
    <View aria-label="Keypad" role="group" style={[{ gap }, disabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderCharacterKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraCharacter ? (
          renderCharacterKey(extraCharacter)
        ) : (
          <Touchable disabled={disabled} onPress={() => onChange('')} style={styles.key}>
            <Text color="textMuted" weight="medium">
              Clear
            </Text>
          </Touchable>
        )}
        {renderCharacterKey('0')}
        <Touchable
          aria-label="Delete"
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.key}
        >
          <Icon color="textMuted" name="backspace-outline" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { alignItems: 'center', borderRadius: radii.button, flex: 1, justifyContent: 'center' },
  digitKey: { backgroundColor: colors.background },
  character: { fontSize: 28, lineHeight: 38 },
  disabled: { opacity: 0.45 },
});
