import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants';

import { Text } from './Text';
import { Touchable } from './Touchable';

type TabsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-selected={isSelected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="tab"
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text align="center" color={isSelected ? 'primary' : 'textMuted'} variant="caption" weight="bold">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.border, borderRadius: radii.button, flexDirection: 'row', padding: 3 },
  tab: {
    borderRadius: radii.button - 3,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  selectedTab: { backgroundColor: colors.surface },
});
