import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants';

type ColumnProps = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  /** Takes the parent's remaining space. */
  fill?: boolean;
};

type RowProps = ColumnProps & { wrap?: boolean; align?: 'center' | 'flex-start' | 'stretch' | 'baseline' };

export function Column({ gap = 'md', fill = false, style, ...viewProps }: ColumnProps) {
  return (
    <View style={[gap !== 'none' && { gap: spacing[gap] }, fill && styles.fill, style]} {...viewProps} />
  );
}

export function Row({ wrap = false, align = 'center', style, ...columnProps }: RowProps) {
  return <Column style={[styles.row, { alignItems: align }, wrap && styles.wrap, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
