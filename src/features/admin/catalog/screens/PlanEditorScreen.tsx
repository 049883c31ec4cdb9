import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common';
import { FieldRow, FormCard, MultiChoiceField, TextField } from '@/components/form';
import { DestructiveAction } from '@/components/modal';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import {
  archivePlan,
  createPlan,
  listAdminServicesOptions,
  type MembershipPlan,
  updatePlan,
  zPlanInput,
} from '@/services/api';
import { decimalText, integerText } from '@/utils/validation';

import { PriceField, RequiredPetFieldsField } from '../components/CatalogFields';

const planSchema = zPlanInput.extend({
  price: decimalText,
  periodDays: integerText.pipe(zPlanInput.shape.periodDays),
});

export function PlanEditorScreen({ route }: StaticScreenProps<{ plan?: MembershipPlan }>) {
  const { plan } = route.params;
  const navigation = useStackNavigation();
  const servicesQuery = useQuery(listAdminServicesOptions());
  const form = useRecordForm({
    schema: planSchema,
    defaultValues: {
      name: plan?.name ?? '',
      price: plan?.price ?? '',
      periodDays: String(plan?.periodDays ?? 30),
      coveredServiceIds: plan?.coveredServiceIds ?? [],
      requiredPetFields: plan?.requiredPetFields ?? [],
    },
    onSubmit: async (body) =>
      plan ? updatePlan({ path: { plan_id: plan.id }, body }) : createPlan({ body }),
    onSuccess: ({ data }) =>
      plan ? navigation.goBack() : navigation.replace('PlanDetails', { planId: data.id }),
  });
  const { control, setFocus } = form;

  return (
    <EditorScreen form={form} submitLabel="Save plan" title={plan ? 'Edit plan' : 'New plan'}>
      <FormCard>
        <TextField control={control} label="Name" name="name" onNext={() => setFocus('price')} />
        <FieldRow>
          <PriceField
            control={control}
            label="Price per pet"
            name="price"
            onNext={() => setFocus('periodDays')}
          />
          <TextField
            control={control}
            keyboardType="number-pad"
            label="Lasts for"
            name="periodDays"
            suffix="days"
          />
        </FieldRow>
      </FormCard>
      <QueryContent query={servicesQuery} skeletonCount={1}>
        {(services) => (
          <FormCard>
            <MultiChoiceField
              control={control}
              hint={
                services.length > 0
                  ? 'Members pay nothing for these. Add-ons always cost extra.'
                  : 'There are no services to cover yet. Add them under Services, then come back.'
              }
              label="Covered services"
              name="coveredServiceIds"
              options={services.map(({ id, name }) => ({ value: id, label: name }))}
            />
          </FormCard>
        )}
      </QueryContent>
      <FormCard>
        <RequiredPetFieldsField control={control} name="requiredPetFields" />
      </FormCard>
      {plan && (
        <DestructiveAction
          confirmLabel="Yes, delete"
          label="Delete plan"
          message="It goes off sale now. Memberships already sold run to their end."
          onConfirm={() => archivePlan({ path: { plan_id: plan.id } })}
          onSuccess={() => form.exitForm(() => navigation.popTo('Plans'))}
          title={`Delete ${plan.name}?`}
        />
      )}
    </EditorScreen>
  );
}
