import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants';

const thickBorder = { borderWidth: 2, paddingHorizontal: spacing.lg - 1 };

export const inputStyles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  focused: { ...thickBorder, borderColor: colors.primary },
  invalid: { ...thickBorder, borderColor: colors.error },
});
