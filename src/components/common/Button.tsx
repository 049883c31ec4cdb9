import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primary', border: 'primary', foreground: 'surface' },
  soft: { fill: 'primarySoft', border: 'primarySoft', foreground: 'primary' },
  outline: { fill: 'surface', border: 'controlBorder', foreground: 'text' },
  link: { fill: 'transparent', border: 'transparent', foreground: 'primary' },
  destructive: { fill: 'error', border: 'error', foreground: 'surface' },
  destructiveSoft: { fill: 'errorSoft', border: 'errorSoft', foreground: 'error' },
} satisfies Record<string, Record<'fill' | 'border' | 'foreground', ColorName>>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { isWide } = useScreenSize();
  const { fill, border, foreground } = variants[variant];
  const sizeName = size === 'regular' && isWide ? 'large' : size;

  return (
    <Touchable
      aria-busy={loading}
      aria-label={accessibilityLabel}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[sizeName],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon color={foreground} name={icon} size={20} />}
      <Text
        align="center"
        color={foreground}
        numberOfLines={2}
        style={[styles.label, sizeName === 'compact' && styles.compactLabel]}
        variant={sizeName === 'large' ? 'heading' : 'label'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compact: { borderRadius: radii.input, minHeight: sizes.touchTarget },
  regular: { borderRadius: radii.button, minHeight: sizes.control },
  large: { borderRadius: radii.button, minHeight: 64 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15, lineHeight: 20 },
});
