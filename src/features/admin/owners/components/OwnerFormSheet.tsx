import { useMutation } from '@tanstack/react-query';

import { CheckboxField, FormSheet } from '@/components/form';
import { ContactFields } from '@/features/owners/components/ContactFields';
import { buildPhoneText } from '@/features/owners/contactSchemas';
import { useApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import { createOwnerMutation, type OwnerDetails, updateOwnerMutation, zOwnerInput } from '@/services/api';
import { formatPhone } from '@/utils/phones';

type OwnerFormSheetProps = {
  /** The owner to edit; undefined for a new one. */
  owner?: OwnerDetails;
  onSaved: (ownerId: string) => void;
  onClose: () => void;
};

export function OwnerFormSheet({ owner, onSaved, onClose }: OwnerFormSheetProps) {
  const { country } = useLocation();
  const createOwner = useMutation(createOwnerMutation());
  const updateOwner = useMutation(updateOwnerMutation());
  const form = useApiForm({
    schema: zOwnerInput.extend({ phone: buildPhoneText(country) }),
    defaultValues: {
      firstName: owner?.firstName ?? '',
      lastName: owner?.lastName ?? '',
      phone: owner ? formatPhone(owner.phone, country) : '',
      email: owner?.email ?? '',
      emergencyContact: owner?.emergencyContact ?? '',
      waiverAccepted: Boolean(owner?.waiverAcceptedAt),
    },
    onSubmit: (body) =>
      owner
        ? updateOwner.mutateAsync({ path: { owner_id: owner.id }, body })
        : createOwner.mutateAsync({ body }),
    onSuccess: ({ id }) => onSaved(id),
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      submitLabel="Save owner"
      title={owner ? 'Edit contact details' : 'New owner'}
    >
      <ContactFields form={form} />
      {!owner?.waiverAcceptedAt && (
        <CheckboxField
          control={form.control}
          hint="The kiosk asks the owner for the waiver, e-mail or emergency contact if you leave one out."
          label="They have accepted the waiver"
          name="waiverAccepted"
        />
      )}
    </FormSheet>
  );
}
