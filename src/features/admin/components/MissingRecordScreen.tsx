import type { UseQueryResult } from '@tanstack/react-query';

import { Button, IllustratedMessage, QueryFallback } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';

type MissingRecordScreenProps = { title: string; query: UseQueryResult<unknown, unknown> };

/** Replaces a record's screen while `query` lacks that record: it is loading, failed to load or was deleted. */
export function MissingRecordScreen({ title, query }: MissingRecordScreenProps) {
  const navigation = useStackNavigation();
  const isDeleted = query.isSuccess && !query.isFetching;
  return (
    <AdminScreen title={title}>
      {isDeleted ? (
        <IllustratedMessage
          illustration="empty"
          message="Past visits and receipts are kept."
          title="This has been deleted"
        >
          <Button label="Back to the list" onPress={navigation.goBack} variant="soft" />
        </IllustratedMessage>
      ) : (
        <QueryFallback query={query} />
      )}
    </AdminScreen>
  );
}
