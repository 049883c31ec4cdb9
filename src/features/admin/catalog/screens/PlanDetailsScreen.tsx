import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Button, Card, Divider, Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { MissingRecordScreen } from '@/features/admin/components/MissingRecordScreen';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listAdminPlansOptions, type MembershipQuestion } from '@/services/api';

import { Pane, Panes } from '../components/Panes';
import { PlanSummary } from '../components/PlanSummary';
import { QuestionList } from '../components/QuestionList';
import { RequiredPetFields } from '../components/RequiredPetFields';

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
      <Panes>
        <Pane>
          <Section title="Overview">
            <Card>
              <PlanSummary plan={plan} />
              <Divider />
              <RequiredPetFields fields={plan.requiredPetFields} />
              <Button
                icon="create-outline"
                label="Edit plan"
                onPress={() => navigation.navigate('PlanEditor', { plan })}
                size="compact"
                variant="soft"
              />
            </Card>
          </Section>
        </Pane>
        <Pane>
          <Section title="Check-in questions">
            <QuestionList onEdit={openQuestionEditor} plan={plan} />
          </Section>
        </Pane>
      </Panes>
    </AdminScreen>
  );
}
