import { useMutation } from '@tanstack/react-query';

import { Button, CallStaffButton, ErrorNotice } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createFreeMembershipsMutation, type MembershipPlan, type PurchaseOption } from '@/services/api';
import { useIsOnline } from '@/stores/connectionStore';
import { isZeroAmount } from '@/utils/money';
import { formatCount } from '@/utils/text';

type PurchaseButtonProps = { plan: MembershipPlan; options: PurchaseOption[] };

/** Takes the pets of `options` to the gate or to Payment, or starts a free plan for them at once. */
export function PurchaseButton({ plan, options }: PurchaseButtonProps) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const createMemberships = useMutation({
    ...createFreeMembershipsMutation(),
    onSuccess: (_memberships, { body }) => navigation.replace('MembershipConfirmation', body),
  });
  const isFree = isZeroAmount(plan.price);
  const purchase = { planId: plan.id, petIds: options.map(({ pet }) => pet.id) };
  const requirements = options
    .filter(({ missingFields }) => missingFields.length > 0)
    .map(({ pet, missingFields }) => ({ petId: pet.id, fields: missingFields, requiredBy: plan.name }));

  function continuePurchase() {
    if (requirements.length > 0) navigation.navigate('MembershipGate', { purchase, requirements, isFree });
    else if (isFree) createMemberships.mutate({ body: purchase });
    else navigation.navigate('Payment', { purchase });
  }

  function getLabel(): string {
    const [firstOption] = options;
    if (!firstOption) return 'Choose a pet to continue';
    if (isFree && requirements.length === 0) return 'Start membership';
    return `Continue with ${options.length === 1 ? firstOption.pet.name : formatCount(options.length, 'pet')}`;
  }

  return (
    <>
      <ErrorNotice error={createMemberships.error} />
      {createMemberships.isError && <CallStaffButton size="compact" topic="membership" />}
      <Button
        disabled={options.length === 0 || !isOnline}
        label={getLabel()}
        loading={createMemberships.isPending}
        onPress={continuePurchase}
      />
    </>
  );
}
