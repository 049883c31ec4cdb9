import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, onPress, color, disabled = false, style }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon color={color} name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.input,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  disabled: { opacity: 0.3 },
});
