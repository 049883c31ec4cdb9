import {
  Badge,
  Button,
  EmptySectionCard,
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  Section,
} from '@/components/common';
import { getPaymentBadge, paymentMethods, purposeLabels } from '@/features/admin/payments/paymentDisplay';
import { useFormatters } from '@/hooks/useFormatters';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listPayments, listPaymentsInfiniteQueryKey, type PaymentSummary } from '@/services/api';
import { joinDetails } from '@/utils/text';

export function OwnerPaymentsSection({ ownerId }: { ownerId: string }) {
  const paymentsQuery = usePagedQuery({
    queryKey: listPaymentsInfiniteQueryKey({ query: { ownerId } }),
    fetchPage: (pageQuery, signal) => listPayments({ query: { ownerId, ...pageQuery }, signal }),
  });

  return (
    <Section title="Payments">
      <QueryContent query={paymentsQuery} skeletonCount={1}>
        {(payments) =>
          payments.length === 0 ? (
            <EmptySectionCard message="No payments yet." />
          ) : (
            <ListGroup>
              {payments.map((payment) => (
                <OwnerPaymentRow key={payment.id} payment={payment} />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
      {paymentsQuery.hasNextPage && (
        <Button
          label="Show earlier payments"
          loading={paymentsQuery.isFetchingNextPage}
          onPress={paymentsQuery.fetchNextPage}
          size="compact"
          variant="outline"
        />
      )}
    </Section>
  );
}

function OwnerPaymentRow({ payment }: { payment: PaymentSummary }) {
  const navigation = useStackNavigation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { icon, tone } = paymentMethods[payment.method];
  const badge = getPaymentBadge(payment);
  return (
    <ListRow
      leading={<IconTile icon={icon} size={40} tone={tone} />}
      onPress={() => navigation.push('PaymentDetails', { paymentId: payment.id })}
      subtitle={joinDetails(purposeLabels[payment.purpose], formatDateTime(payment.createdAt))}
      title={formatMoney(payment.amount)}
      trailing={badge && <Badge {...badge} />}
    />
  );
}
