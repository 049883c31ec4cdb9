import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ErrorNotice, IllustratedMessage, QueryFallback, Skeleton, Text } from '@/components/common';
import { spacing } from '@/constants';
import type { DateRange } from '@/features/admin/dateRanges';
import { useLocation } from '@/hooks/useLocation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getPaymentTotalsOptions, listPayments, listPaymentsInfiniteQueryKey } from '@/services/api';
import { formatDay } from '@/utils/dates';

import { buildListItems, type PaymentListItem } from '../paymentListItems';

import { PaymentRow } from './PaymentRow';
import { PaymentTotalsCards } from './PaymentTotalsCards';

/** The totals of `range` over its payments, newest first and grouped by day. */
export function PaymentList({ range }: { range: DateRange }) {
  const navigation = useStackNavigation();
  const { timezone } = useLocation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const totals = useQuery(getPaymentTotalsOptions({ query: range }));
  const payments = usePagedQuery({
    queryKey: listPaymentsInfiniteQueryKey({ query: range }),
    fetchPage: (pageQuery, signal) => listPayments({ query: { ...range, ...pageQuery }, signal }),
  });

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([totals.refetch(), payments.refetch()]);
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (payments.hasNextPage && !payments.isFetching && !payments.isError) void payments.fetchNextPage();
  }

  function renderItem({ item }: { item: PaymentListItem }) {
    return item.type === 'day' ? (
      <Text aria-level={2} role="heading" style={styles.day} variant="label">
        {formatDay(item.date)}
      </Text>
    ) : (
      <PaymentRow
        onPress={() => navigation.navigate('PaymentDetails', { paymentId: item.payment.id })}
        payment={item.payment}
      />
    );
  }

  if (!payments.data) return <QueryFallback query={payments} />;
  if (!totals.data) return <QueryFallback query={totals} />;
  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={buildListItems(payments.data, timezone)}
      getItemType={(item) => item.type}
      keyExtractor={(item) => item.key}
      ListEmptyComponent={
        <IllustratedMessage
          illustration="empty"
          message="Check-outs and memberships appear here once they're paid. Try other dates above."
          title="No payments"
        />
      }
      ListFooterComponent={
        payments.isFetchingNextPage ? (
          <Skeleton cardCount={1} />
        ) : (
          <ErrorNotice
            error={payments.isFetchNextPageError && payments.error}
            onRetry={payments.fetchNextPage}
          />
        )
      }
      ListHeaderComponent={
        <Column>
          <ErrorNotice
            error={totals.error ?? (payments.isRefetchError && payments.error)}
            onRetry={refreshList}
          />
          <PaymentTotalsCards totals={totals.data} />
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      renderItem={renderItem}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  day: { paddingBottom: spacing.sm, paddingTop: spacing.lg },
});
