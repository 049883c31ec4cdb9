import {
  Badge,
  Button,
  EmptySectionCard,
  ListGroup,
  ListRow,
  QueryContent,
  Section,
} from '@/components/common';
import { AnswerList } from '@/features/admin/components/AnswerList';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listVisitHistory, listVisitHistoryInfiniteQueryKey, type Visit } from '@/services/api';
import { joinDetails } from '@/utils/text';

export function VisitHistorySection({ ownerId }: { ownerId: string }) {
  const path = { owner_id: ownerId };
  const visitsQuery = usePagedQuery({
    queryKey: listVisitHistoryInfiniteQueryKey({ path }),
    fetchPage: (query, signal) => listVisitHistory({ path, query, signal }),
  });

  return (
    <Section title="Visits">
      <QueryContent query={visitsQuery} skeletonCount={1}>
        {(visits) =>
          visits.length === 0 ? (
            <EmptySectionCard message="No visits yet." />
          ) : (
            <ListGroup>
              {visits.map((visit) => (
                <VisitRow key={visit.id} visit={visit} />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
      {visitsQuery.hasNextPage && (
        <Button
          label="Show earlier visits"
          loading={visitsQuery.isFetchingNextPage}
          onPress={visitsQuery.fetchNextPage}
          size="compact"
          variant="outline"
        />
      )}
    </Section>
  );
}

function VisitRow({ visit }: { visit: Visit }) {
  const { formatDateTime } = useFormatters();
  const addOnNames = visit.appointment?.addOns.map((addOn) => addOn.name) ?? [];
  return (
    <ListRow
      leading={<PetPortrait pet={visit.pet} size={40} />}
      subtitle={joinDetails(formatDateTime(visit.checkedInAt), visit.appointment?.staff?.name)}
      title={joinDetails(visit.pet.name, [visit.serviceName ?? visit.planName, ...addOnNames].join(' + '))}
      trailing={visit.status === 'open' && <Badge label="Here now" />}
    >
      <AnswerList answers={visit.answers} />
    </ListRow>
  );
}
