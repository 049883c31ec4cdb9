import { StyleSheet } from 'react-native';

import { Badge, Column, IconTile, Initials, ListGroup, ListRow, Row, Text } from '@/components/common';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import type { PaymentDetails } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { getPaymentBadge, paymentMethods, purposeLabels } from '../paymentDisplay';

type PaymentOverviewProps = { payment: PaymentDetails; onOpenOwner: () => void };

/** How much was paid, when, by whom and by which method. */
export function PaymentOverview({ payment, onOpenOwner }: PaymentOverviewProps) {
  const { formatMoney, formatDateTime } = useFormatters();
  const { confirmedBy, providerIntentId } = payment;
  const { icon, tone } = paymentMethods[payment.method];

  return (
    <ListGroup>
      <Column gap="none" style={styles.summary}>
        <Row style={styles.amount} wrap>
          <Text variant="title">{formatMoney(payment.amount)}</Text>
          <Badge {...(getPaymentBadge(payment) ?? { label: 'Paid', tone: 'success', icon: 'checkmark' })} />
        </Row>
        <Text color="textMuted" variant="caption">
          {joinDetails(purposeLabels[payment.purpose], formatDateTime(payment.createdAt))}
        </Text>
      </Column>
      <ListRow
        leading={<Initials name={payment.ownerName} size={40} />}
        onPress={onOpenOwner}
        subtitle={payment.ownerEmail ?? 'No e-mail address'}
        title={payment.ownerName}
      />
      <ListRow
        leading={<IconTile icon={icon} size={40} tone={tone} />}
        subtitle={joinDetails(
          confirmedBy && `Confirmed by ${confirmedBy.name}`,
          providerIntentId && `Reference ${providerIntentId}`,
        )}
        title={payment.methodLabel}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  amount: { justifyContent: 'space-between' },
});
