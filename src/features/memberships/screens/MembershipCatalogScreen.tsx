import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, CallStaffButton, Column, IllustratedMessage } from '@/components/common';
import { QueryFallbackStep, StepScreen } from '@/components/layout';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listPlansOptions, listServicesOptions } from '@/services/api';

import { PlanCard } from '../components/PlanCard';

const TITLE = 'Pick a membership';

export function MembershipCatalogScreen() {
  const navigation = useStackNavigation();
  const plansQuery = useQuery(listPlansOptions());
  const servicesQuery = useQuery(listServicesOptions());
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plans = plansQuery.data;
  const services = servicesQuery.data;

  if (!plans || !services) {
    const query = plans ? servicesQuery : plansQuery;
    return <QueryFallbackStep query={query} skeletonCount={2} step={2} title={TITLE} topic="membership" />;
  }

  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  if (!selectedPlan) return <NoPlans />;
  return (
    <StepScreen
      footer={
        <Button
          label="Choose pets"
          onPress={() => navigation.navigate('MembershipPets', { plan: selectedPlan })}
        />
      }
      step={2}
      subtitle="One price per pet. No automatic renewal."
      title={TITLE}
    >
      <Column aria-label="Memberships" role="radiogroup">
        {plans.map((plan) => (
          <PlanCard
            coveredServices={services.filter(({ id }) => plan.coveredServiceIds.includes(id))}
            key={plan.id}
            onPress={() => setSelectedPlanId(plan.id)}
            plan={plan}
            selected={plan === selectedPlan}
          />
        ))}
      </Column>
      <MyPetsButton />
    </StepScreen>
  );
}

function NoPlans() {
  const footer = (
    <>
      <CallStaffButton topic="membership" variant="primary" />
      <MyPetsButton size="regular" variant="outline" />
    </>
  );
  return (
    <StepScreen contentHasTitle footer={footer} step={2} title="Memberships">
      <IllustratedMessage
        illustration="empty"
        message="Our staff can tell you about our services and prices."
        title="No memberships right now"
      />
    </StepScreen>
  );
}
