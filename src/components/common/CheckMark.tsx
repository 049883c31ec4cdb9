import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';

import { Icon } from './Icon';

export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon color="surface" name="checkmark" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
