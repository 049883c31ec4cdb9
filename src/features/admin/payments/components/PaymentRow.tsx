import { StyleSheet } from 'react-native';

import { Badge, Card, Column, IconTile, Row, Text } from '@/components/common';
import { radii, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { PaymentSummary } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { getPaymentBadge, paymentMethods, purposeLabels } from '../paymentDisplay';

type PaymentRowProps = { payment: PaymentSummary; onPress: () => void };

export function PaymentRow({ payment, onPress }: PaymentRowProps) {
  const { formatMoney, formatTime } = useFormatters();
  const { isTablet } = useScreenSize();
  const { icon, tone } = paymentMethods[payment.method];
  const badge = getPaymentBadge(payment);
  const hasFailed = payment.status === 'failed';
  const tabletDetails = isTablet ? [purposeLabels[payment.purpose], payment.receiptNumber] : [];

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconTile icon={icon} size={40} tone={hasFailed ? 'neutral' : tone} />
        <Column fill gap="none">
          <Row gap="sm">
            <Text numberOfLines={1} style={styles.name} variant="label">
              {payment.ownerName}
            </Text>
            <Text
              color={hasFailed ? 'textMuted' : 'text'}
              style={hasFailed && styles.failedAmount}
              variant="label"
            >
              {formatMoney(payment.amount)}
            </Text>
          </Row>
          <Row gap="xs" style={styles.details} wrap>
            <Text color="textMuted" variant="caption">
              {joinDetails(formatTime(payment.createdAt), payment.methodLabel, ...tabletDetails)}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.button, marginBottom: spacing.sm, paddingVertical: spacing.md },
  name: { flex: 1 },
  failedAmount: { textDecorationLine: 'line-through' },
  details: { justifyContent: 'space-between' },
});
