import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, CallStaffButton, IllustratedMessage } from '@/components/common';
import { QueryFallbackStep, StepScreen } from '@/components/layout';
import { AddPetButton } from '@/features/pets/components/AddPetButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useOwner } from '@/hooks/useOwner';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listPurchaseOptionsOptions, type MembershipPlan, type PurchaseOption } from '@/services/api';
import { toggleItem } from '@/utils/lists';
import { isZeroAmount } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { CheckInNowButton } from '../components/CheckInNowButton';
import { PurchaseButton } from '../components/PurchaseButton';
import { PurchaseOptionCard } from '../components/PurchaseOptionCard';

const STEP = 3;

export function MembershipPetsScreen({ route }: StaticScreenProps<{ plan: MembershipPlan }>) {
  const { plan } = route.params;
  const navigation = useStackNavigation();
  const owner = useOwner();
  const query = useQuery(listPurchaseOptionsOptions({ path: { owner_id: owner.id, plan_id: plan.id } }));
  const title = `Who's joining ${plan.name}?`;
  const openPetEditor = () => navigation.navigate('PetEditor', {});

  if (!query.data) {
    return <QueryFallbackStep query={query} skeletonCount={2} step={STEP} title={title} topic="membership" />;
  }
  if (query.data.length === 0) {
    return (
      <StepScreen
        contentHasTitle
        footer={<AddPetButton size="regular" variant="primary" />}
        step={STEP}
        title={title}
      >
        <IllustratedMessage
          illustration="empty"
          message={`Add your pet to join ${plan.name}.`}
          title="No pets yet"
        />
      </StepScreen>
    );
  }
  return <PetSelection onAddPet={openPetEditor} options={query.data} plan={plan} title={title} />;
}

type PetSelectionProps = {
  title: string;
  plan: MembershipPlan;
  options: PurchaseOption[];
  onAddPet: () => void;
};

function PetSelection({ title, plan, options, onAddPet }: PetSelectionProps) {
  const { formatShortMoney } = useFormatters();
  const eligibleOptions = options.filter(({ eligible }) => eligible);
  // The price is per pet, so only a sole eligible pet, or one added from this screen, starts selected.
  const [excludedPetIds, setExcludedPetIds] = useState(() =>
    eligibleOptions.length > 1 ? eligibleOptions.map(({ pet }) => pet.id) : [],
  );
  const selectedOptions = eligibleOptions.filter(({ pet }) => !excludedPetIds.includes(pet.id));
  const priceText = isZeroAmount(plan.price) ? 'Free' : `${formatShortMoney(plan.price)} per pet`;

  const footer =
    eligibleOptions.length > 0 ? (
      <PurchaseButton options={selectedOptions} plan={plan} />
    ) : (
      <>
        <CheckInNowButton />
        <CallStaffButton topic="membership" />
      </>
    );
  return (
    <StepScreen
      footer={footer}
      step={STEP}
      subtitle={`${priceText} for ${formatCount(plan.periodDays, 'day')}, starting today.`}
      title={title}
    >
      {options.map((option) => (
        <PurchaseOptionCard
          key={option.pet.id}
          onPress={() => setExcludedPetIds(toggleItem(excludedPetIds, option.pet.id))}
          option={option}
          selected={selectedOptions.includes(option)}
        />
      ))}
      <Button icon="add" label="Add another pet" onPress={onAddPet} size="compact" variant="soft" />
    </StepScreen>
  );
}
