import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IllustratedMessage, QueryFallback } from '@/components/common';
import { spacing } from '@/constants';

const MAX_COLUMN_COUNT = 4;

type CardGridProps<Item> = {
  query: UseQueryResult<Item[], unknown>;
  emptyTitle: string;
  emptyMessage: string;
  /** Returns a `GridCard`. */
  renderCard: (item: Item) => ReactNode;
};

/** A query's records in as many equal columns as fit, or its loading, error or empty state. */
export function CardGrid<Item extends { id: string }>({
  query,
  emptyTitle,
  emptyMessage,
  renderCard,
}: CardGridProps<Item>) {
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return <IllustratedMessage illustration="empty" message={emptyMessage} title={emptyTitle} />;
  }
  return (
    <View style={styles.grid}>
      {query.data.map((item) => (
        <Fragment key={item.id}>{renderCard(item)}</Fragment>
      ))}
      {/* Empty cells keep the cards of an incomplete last row from stretching. */}
      {Array.from({ length: MAX_COLUMN_COUNT - 1 }, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
    </View>
  );
}

export function GridCard({ onPress, children }: PropsWithChildren<{ onPress: () => void }>) {
  return (
    <Card onPress={onPress} style={[styles.cell, styles.card]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: 280, flexGrow: 1 },
  card: { marginBottom: spacing.md },
});
