import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants';

import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<{
  /** Greys out a card for something that is unavailable. */
  muted?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export type ChoiceCardProps = PropsWithChildren<{
  role: 'checkbox' | 'radio';
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ muted = false, onPress, style, children }: CardProps) {
  const cardStyle = [styles.card, muted && styles.muted, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A selectable card, named by its text. Put a `CheckMark` in it, and no other control. */
export function ChoiceCard({ selected, style, ...touchableProps }: ChoiceCardProps) {
  return (
    <Touchable
      aria-checked={selected}
      style={[styles.card, selected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
  muted: { backgroundColor: colors.background },
  selected: {
    backgroundColor: colors.selectedBackground,
    borderColor: colors.primary,
    borderWidth: 2,
    padding: spacing.lg - 1,
  },
});
