import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Button, ListGroup, ListRow, Notice, Skeleton } from '@/components/common';
import { ConfirmationScreen } from '@/components/layout';
import { ReceiptCard } from '@/features/payments/components/ReceiptCard';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useOwner } from '@/hooks/useOwner';
import { listOwnerMembershipsOptions, type MembershipPurchase, type Payment } from '@/services/api';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CheckInNowButton } from '../components/CheckInNowButton';

export function MembershipConfirmationScreen({
  route,
}: StaticScreenProps<MembershipPurchase & { payment?: Payment }>) {
  const { planId, petIds, payment } = route.params;
  const owner = useOwner();
  const query = useQuery(listOwnerMembershipsOptions({ path: { owner_id: owner.id } }));
  // A list that was cached before the purchase has no match until it is refetched.
  const memberships = (query.data ?? []).filter(
    ({ plan, pet, status }) => plan.id === planId && petIds.includes(pet.id) && status === 'active',
  );
  const isLoaded = memberships.length > 0;

  return (
    <ConfirmationScreen
      actions={<CheckInNowButton variant="outline" />}
      autoReturn={isLoaded}
      title="Welcome to the club!"
    >
      {isLoaded && (
        <ListGroup>
          {memberships.map(({ id, pet, plan, endsOn }) => (
            <ListRow
              key={id}
              leading={<PetPortrait pet={pet} size={44} />}
              subtitle={`Valid through ${formatDate(endsOn)}`}
              title={joinDetails(pet.name, plan.name)}
            />
          ))}
        </ListGroup>
      )}
      {!isLoaded && query.isFetching && <Skeleton cardCount={1} />}
      {!isLoaded && !query.isFetching && (
        <Notice
          action={<Button label="Retry" onPress={query.refetch} size="compact" variant="outline" />}
          message="Your membership has started, but we couldn't load its end date."
          tone="warning"
        />
      )}
      {payment && <ReceiptCard payment={payment} />}
    </ConfirmationScreen>
  );
}
