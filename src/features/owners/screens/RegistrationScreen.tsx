import type { StaticScreenProps } from '@react-navigation/native';

import { Column } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { useApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import { type RouteParams, useStackNavigation } from '@/hooks/useStackNavigation';
import {
  getApiError,
  type OwnerRegistration,
  type OwnerSession,
  registerOwner,
  zOwnerRegistration,
} from '@/services/api';
import { formatPartialPhone } from '@/utils/phones';

import { ContactFields } from '../components/ContactFields';
import { WaiverField } from '../components/WaiverField';
import { buildPhoneText, emailText, waiverAcceptance } from '../contactSchemas';
import { useOwnerSessionStart } from '../hooks/useOwnerSessionStart';

type RegistrationResult = { ownerSession: OwnerSession } | { duplicate: RouteParams['OwnerLookup'] };

async function sendRegistration(body: OwnerRegistration): Promise<RegistrationResult> {
  try {
    return { ownerSession: (await registerOwner({ body })).data };
  } catch (error) {
    const { code, message } = getApiError(error);
    if (code === 'duplicate_phone') return { duplicate: { phone: body.phone, notice: message } };
    if (code === 'duplicate_email') return { duplicate: { email: body.email, notice: message } };
    throw error;
  }
}

export function RegistrationScreen({ route }: StaticScreenProps<{ phone?: string; email?: string }>) {
  const navigation = useStackNavigation();
  const { country } = useLocation();
  const startOwnerSession = useOwnerSessionStart();
  const form = useApiForm({
    schema: zOwnerRegistration.extend({
      phone: buildPhoneText(country),
      email: emailText,
      waiverAccepted: waiverAcceptance,
    }),
    defaultValues: {
      firstName: '',
      lastName: '',
      phone: formatPartialPhone(route.params.phone ?? '', country),
      email: route.params.email ?? '',
      emergencyContact: '',
      waiverAccepted: false,
    },
    onSubmit: sendRegistration,
    onSuccess: (result) => {
      if ('duplicate' in result) {
        navigation.push('OwnerLookup', result.duplicate);
      } else {
        startOwnerSession(result.ownerSession);
        navigation.navigate('PetEditor', {});
      }
    },
  });

  return (
    <StepScreen
      footer={<SubmitButton form={form} label="Register and add my pet" />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      step={1}
      subtitle="You only need to do this once."
      title="Welcome! Tell us about you"
    >
      <Column gap="lg">
        <ContactFields form={form} />
        <WaiverField control={form.control} name="waiverAccepted" />
      </Column>
    </StepScreen>
  );
}
