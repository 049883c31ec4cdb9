import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, CheckMarkCard, Column, type ItemSummaryProps, Section } from '@/components/common';
import { colors, radii } from '@/constants';

type RadioCardProps = Pick<ItemSummaryProps, 'title' | 'subtitle' | 'leading'> & {
  selected: boolean;
  onPress: () => void;
  /** Disables the card, and is shown in place of its check mark. */
  unavailableReason?: string;
};

export function RadioSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title}>
      <Column aria-label={title} gap="sm" role="radiogroup">
        {children}
      </Column>
    </Section>
  );
}

export function RadioCard({ selected, onPress, unavailableReason, ...summaryProps }: RadioCardProps) {
  const isUnavailable = unavailableReason !== undefined;
  return (
    <CheckMarkCard
      disabled={isUnavailable}
      indicator={isUnavailable ? <Badge label={unavailableReason} tone="error" /> : undefined}
      onPress={onPress}
      role="radio"
      selected={selected}
      style={[styles.card, selected && styles.selected, isUnavailable && styles.unavailable]}
      {...summaryProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.button, paddingVertical: 11 },
  selected: { paddingVertical: 10 },
  unavailable: { backgroundColor: colors.background },
});
