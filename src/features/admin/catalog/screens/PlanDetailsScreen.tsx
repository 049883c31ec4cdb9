import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { MissingRecordScreen } from '@/features/admin/components/MissingRecordScreen';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listAdminPlansOptions, type MembershipQuestion } from '@/services/api';

import { OverviewSection } from '../components/OverviewSection';
import { PlanSummary } from '../components/PlanSummary';
import { QuestionList } from '../components/QuestionList';

export function PlanDetailsScreen({ route }: StaticScreenProps<{ planId: string }>) {
  const navigation = useStackNavigation();
  const plansQuery = useQuery(listAdminPlansOptions());
  const plan = plansQuery.data?.find(({ id }) => id === route.params.planId);
  if (!plan) return <MissingRecordScreen query={plansQuery} title="Membership plan" />;

  const openQuestionEditor = (question?: MembershipQuestion) =>
    navigation.navigate('QuestionEditor', { plan, question });
  return (
    <AdminScreen
      primaryAction={{ icon: 'add', label: 'Add question', onPress: openQuestionEditor }}
      title="Membership plan"
    >
      <SplitColumns
        left={
          <OverviewSection
            editLabel="Edit plan"
            onEdit={() => navigation.navigate('PlanEditor', { plan })}
            requiredPetFields={plan.requiredPetFields}
          >
            <PlanSummary plan={plan} />
          </OverviewSection>
        }
        right={
          <Section title="Check-in questions">
            <QuestionList onEdit={openQuestionEditor} plan={plan} />
          </Section>
        }
      />
    </AdminScreen>
  );
}
