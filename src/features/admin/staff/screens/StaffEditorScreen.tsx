import type { StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';

import { FormCard, TextField } from '@/components/form';
import { EditorScreen } from '@/features/admin/components/EditorScreen';
import { TagField } from '@/features/admin/components/TagField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createStaff, type Staff, updateStaff, zStaffInput } from '@/services/api';
import { pinText } from '@/utils/validation';

const newStaffSchema = zStaffInput.omit({ active: true }).extend({ pin: pinText });
// The form has no PIN field for an existing staff member; `PinResetSheet` changes their PIN.
const existingStaffSchema = newStaffSchema.extend({ pin: z.string() });

export function StaffEditorScreen({ route }: StaticScreenProps<{ staff?: Staff }>) {
  const { staff } = route.params;
  const navigation = useStackNavigation();
  const form = useRecordForm({
    schema: staff ? existingStaffSchema : newStaffSchema,
    defaultValues: { name: staff?.name ?? '', pin: '', skillTags: staff?.skillTags ?? [] },
    onSubmit: async ({ pin, ...body }) =>
      staff ? updateStaff({ path: { staff_id: staff.id }, body }) : createStaff({ body: { ...body, pin } }),
    onSuccess: ({ data }) =>
      staff ? navigation.goBack() : navigation.replace('StaffDetails', { staffId: data.id }),
  });
  const { control } = form;

  return (
    <EditorScreen
      form={form}
      submitLabel="Save staff member"
      title={staff ? 'Edit staff member' : 'New staff member'}
    >
      <FormCard>
        <TextField
          autoCapitalize="words"
          control={control}
          label="Name"
          name="name"
          onNext={staff ? undefined : () => form.setFocus('pin')}
        />
        {!staff && (
          <TextField
            control={control}
            hint="4 to 6 digits to clock in with. Tell them now, as it isn't shown again."
            keyboardType="number-pad"
            label="PIN"
            maxLength={6}
            name="pin"
          />
        )}
      </FormCard>
      <FormCard>
        <TagField
          control={control}
          hint="They are assigned the services and add-ons that need these skills."
          kind="skillTags"
          label="Skills"
          multiple
          name="skillTags"
        />
      </FormCard>
    </EditorScreen>
  );
}
