import { useState } from 'react';

import { CallStaffButton, Column } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { useApiForm } from '@/hooks/useApiForm';
import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useOwner } from '@/hooks/useOwner';
import { supplyMissingOwnerDetails, zOwnerMissingDetails } from '@/services/api';
import { getSelectedFlow, updateSessionOwner } from '@/stores/sessionStore';

import { EmailField, EmergencyContactField } from '../components/ContactFields';
import { WaiverField } from '../components/WaiverField';
import { emailText, waiverAcceptance } from '../contactSchemas';

const EMPTY_VALUES = { email: '', emergencyContact: '', waiverAccepted: false };

const completionSchema = zOwnerMissingDetails.extend({
  email: emailText.optional(),
  waiverAccepted: waiverAcceptance.optional(),
});

/** Asks an owner who was imported, or added by staff, for what registration would have taken. */
export function ProfileCompletionScreen() {
  const owner = useOwner();
  const openFlow = useOpenFlow();
  const [missingFields] = useState(owner.missingFields);
  const form = useApiForm({
    schema: completionSchema,
    defaultValues: Object.fromEntries(missingFields.map((field) => [field, EMPTY_VALUES[field]])),
    onSubmit: (body) => supplyMissingOwnerDetails({ path: { owner_id: owner.id }, body }),
    onSuccess: ({ data }) => {
      updateSessionOwner(data);
      openFlow(getSelectedFlow());
    },
  });
  const { control } = form;

  return (
    <StepScreen
      footer={<SubmitButton form={form} label="Save and continue" />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      step={1}
      subtitle="You only need to do this once."
      title={`Hi ${owner.firstName}! Let's finish your profile`}
    >
      <Column gap="lg">
        {missingFields.includes('email') && <EmailField control={control} name="email" />}
        {missingFields.includes('emergencyContact') && (
          <EmergencyContactField control={control} name="emergencyContact" />
        )}
        {missingFields.includes('waiverAccepted') && <WaiverField control={control} name="waiverAccepted" />}
        <CallStaffButton size="compact" topic="registration" variant="link" />
      </Column>
    </StepScreen>
  );
}
