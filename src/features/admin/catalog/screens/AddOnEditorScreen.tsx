import type { StaticScreenProps } from '@react-navigation/native';

import { FormCard } from '@/components/form';
import { DestructiveAction } from '@/components/modal';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { TagField } from '@/features/admin/components/TagField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import {
  type AdminAddOn,
  type AdminService,
  archiveAddOn,
  createAddOn,
  updateAddOn,
  zAddOnInput,
} from '@/services/api';
import { decimalText, integerText } from '@/utils/validation';

import { NamePriceDurationCard } from '../components/NamePriceDurationCard';

const addOnSchema = zAddOnInput.omit({ serviceId: true }).extend({
  price: decimalText,
  durationMin: integerText.pipe(zAddOnInput.shape.durationMin),
});

type AddOnEditorScreenProps = StaticScreenProps<{ service: AdminService; addOn?: AdminAddOn }>;

export function AddOnEditorScreen({ route }: AddOnEditorScreenProps) {
  const { service, addOn } = route.params;
  const navigation = useStackNavigation();
  const { skillTag, roomType } = addOn ?? service;
  const form = useRecordForm({
    schema: addOnSchema,
    defaultValues: {
      name: addOn?.name ?? '',
      price: addOn?.price ?? '',
      durationMin: String(addOn?.durationMin ?? ''),
      skillTag: skillTag ?? '',
      roomType,
    },
    onSubmit: async (body) =>
      addOn
        ? updateAddOn({ path: { add_on_id: addOn.id }, body })
        : createAddOn({ body: { ...body, serviceId: service.id } }),
    onSuccess: navigation.goBack,
  });
  const { control } = form;

  return (
    <EditorScreen
      form={form}
      submitLabel="Save add-on"
      subtitle={`For ${service.name}`}
      title={addOn ? 'Edit add-on' : 'New add-on'}
    >
      <NamePriceDurationCard form={form} />
      <FormCard>
        <TagField control={control} kind="skillTags" label="Skill needed" name="skillTag" />
      </FormCard>
      <FormCard>
        <TagField
          control={control}
          hint="With a room, it follows the service. With none, a second staff member can do it at the same time."
          kind="roomTypes"
          label="Room type"
          name="roomType"
          noneLabel="No room needed"
        />
      </FormCard>
      {addOn && (
        <DestructiveAction
          confirmLabel="Yes, delete"
          label="Delete add-on"
          message="Owners will no longer be offered it. Past visits and receipts are kept."
          onConfirm={() => archiveAddOn({ path: { add_on_id: addOn.id } })}
          onSuccess={() => form.exitForm(navigation.goBack)}
          title={`Delete ${addOn.name}?`}
        />
      )}
    </EditorScreen>
  );
}
