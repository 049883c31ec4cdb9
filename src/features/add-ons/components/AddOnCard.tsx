import { ActivityIndicator, StyleSheet } from 'react-native';

import { Badge, Card, CheckMarkCard, ItemSummary, Text } from '@/components/common';
import { colors } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import type { AddOnOffer, Assignment } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { AssignmentRow } from './AssignmentRow';

type AddOnCardProps = {
  offer: AddOnOffer;
  selected: boolean;
  assignment?: Assignment | null;
  /** The add-on has started and can no longer be removed. */
  locked?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function AddOnCard({
  offer,
  selected,
  assignment,
  locked = false,
  loading = false,
  disabled = false,
  onPress,
}: AddOnCardProps) {
  const { formatMoney } = useFormatters();
  const duration = formatDuration(offer.durationMin);

  if (!offer.available) {
    return (
      <Card muted>
        <ItemSummary
          subtitle={joinDetails(duration, formatMoney(offer.price))}
          title={offer.name}
          trailing={<Badge label="No availability" tone="error" />}
        />
      </Card>
    );
  }

  return (
    <CheckMarkCard
      disabled={locked || loading || disabled}
      indicator={
        loading ? <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} /> : undefined
      }
      onPress={onPress}
      role="checkbox"
      selected={selected}
      subtitle={joinDetails(duration, locked ? 'already started' : offer.duringService && 'no extra wait')}
      title={offer.name}
      trailing={<Text weight="bold">{formatMoney(offer.price)}</Text>}
    >
      {selected && assignment && <AssignmentRow assignment={assignment} />}
    </CheckMarkCard>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 28, width: 28 },
});
