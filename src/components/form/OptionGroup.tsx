import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/constants';

import type { Option } from './types';

type OptionGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  multiple?: boolean;
  /** Buttons share the line's width; chips are as wide as their text. */
  appearance?: 'buttons' | 'chips';
};

export function OptionGroup<Value>({
  label,
  options,
  selectedValues,
  onPress,
  multiple = false,
  appearance = 'buttons',
}: OptionGroupProps<Value>) {
  const isPair = appearance === 'buttons' && options.length === 2;
  return (
    <Row align="stretch" aria-label={label} gap="sm" role={multiple ? 'group' : 'radiogroup'} wrap>
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            aria-checked={isSelected}
            key={String(option.value)}
            onPress={() => onPress(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            style={[styles.option, styles[appearance], isPair && styles.half, isSelected && styles.selected]}
          >
            {isSelected && <Icon color="primary" name="checkmark" size={16} />}
            <Text
              align="center"
              color={isSelected ? 'primary' : 'text'}
              style={styles.label}
              weight={isSelected ? 'bold' : 'medium'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  buttons: { flexGrow: 1, minWidth: sizes.control, paddingHorizontal: spacing.sm },
  chips: { paddingHorizontal: spacing.lg },
  half: { flexBasis: '40%' },
  selected: { backgroundColor: colors.selectedBackground, borderColor: colors.primary, borderWidth: 2 },
  label: { flexShrink: 1 },
});
