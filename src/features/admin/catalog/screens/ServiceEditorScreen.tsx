import type { StaticScreenProps } from '@react-navigation/native';

import { FormCard } from '@/components/form';
import { DestructiveAction } from '@/components/modal';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { TagField } from '@/features/admin/components/TagField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import {
  type AdminService,
  archiveService,
  createService,
  updateService,
  zServiceInput,
} from '@/services/api';
import { decimalText, integerText, REQUIRED_MESSAGE } from '@/utils/validation';

import { RequiredPetFieldsField } from '../components/CatalogFields';
import { NamePriceDurationCard } from '../components/NamePriceDurationCard';

const serviceSchema = zServiceInput.extend({
  price: decimalText,
  durationMin: integerText.pipe(zServiceInput.shape.durationMin),
  // A service with no skill reserves no staff member, so null has to be an explicit choice.
  skillTag: zServiceInput.shape.skillTag.refine((skillTag) => skillTag !== '', REQUIRED_MESSAGE),
});

export function ServiceEditorScreen({ route }: StaticScreenProps<{ service?: AdminService }>) {
  const { service } = route.params;
  const navigation = useStackNavigation();
  const form = useRecordForm({
    schema: serviceSchema,
    defaultValues: {
      name: service?.name ?? '',
      price: service?.price ?? '',
      durationMin: String(service?.durationMin ?? ''),
      skillTag: service ? service.skillTag : '',
      roomType: service?.roomType ?? '',
      requiredPetFields: service?.requiredPetFields ?? [],
    },
    onSubmit: async (body) =>
      service ? updateService({ path: { service_id: service.id }, body }) : createService({ body }),
    onSuccess: ({ data }) =>
      service ? navigation.goBack() : navigation.replace('ServiceDetails', { serviceId: data.id }),
  });
  const { control } = form;

  return (
    <EditorScreen
      form={form}
      submitLabel="Save service"
      subtitle={service && 'Pets already checked in keep their price.'}
      title={service ? 'Edit service' : 'New service'}
    >
      <NamePriceDurationCard form={form} />
      <FormCard>
        <TagField
          control={control}
          kind="skillTags"
          label="Skill needed"
          name="skillTag"
          noneLabel="No staff needed"
        />
      </FormCard>
      <FormCard>
        <TagField control={control} kind="roomTypes" label="Room type" name="roomType" />
      </FormCard>
      <FormCard>
        <RequiredPetFieldsField control={control} name="requiredPetFields" />
      </FormCard>
      {service && (
        <DestructiveAction
          confirmLabel="Yes, delete"
          label="Delete service"
          message="Its add-ons go with it, and plans on sale stop covering it. Past visits and receipts are kept."
          onConfirm={() => archiveService({ path: { service_id: service.id } })}
          onSuccess={() => form.exitForm(() => navigation.popTo('Services'))}
          title={`Delete ${service.name}?`}
        />
      )}
    </EditorScreen>
  );
}
