import type { StaticScreenProps } from '@react-navigation/native';

import { Column, Row } from '@/components/common';
import { SubmitButton, TextField } from '@/components/form';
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

import { EmailField, EmergencyContactField } from '../components/ContactFields';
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
  const { control, setFocus } = form;

  return (
    <StepScreen
      footer={<SubmitButton form={form} label="Register and add my pet" />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      step={1}
      subtitle="You only need to do this once."
      title="Welcome! Tell us about you"
    >
      <Column gap="lg">
        <Row align="flex-start">
          <Column fill>
            <TextField
              autoCapitalize="words"
              control={control}
              label="First name"
              name="firstName"
              onNext={() => setFocus('lastName')}
            />
          </Column>
          <Column fill>
            <TextField
              autoCapitalize="words"
              control={control}
              label="Last name"
              name="lastName"
              onNext={() => setFocus('phone')}
            />
          </Column>
        </Row>
        <TextField
          control={control}
          keyboardType="phone-pad"
          label="Phone"
          name="phone"
          onNext={() => setFocus('email')}
        />
        <EmailField control={control} name="email" onNext={() => setFocus('emergencyContact')} />
        <EmergencyContactField control={control} name="emergencyContact" />
        <WaiverField control={control} name="waiverAccepted" />
      </Column>
    </StepScreen>
  );
}
