import { Button, Column, ErrorNotice } from '@/components/common';
import { TextField } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { useApiForm } from '@/hooks/useApiForm';
import { useLockout } from '@/hooks/useLockout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type Credentials, logIn, zCredentials } from '@/services/api';
import { useDeviceStore } from '@/stores/deviceStore';

import { WelcomeBanner } from '../components/WelcomeBanner';

export function SignInScreen() {
  const navigation = useStackNavigation();
  const lockout = useLockout();
  const form = useApiForm({
    schema: zCredentials,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  async function signIn(body: Credentials) {
    try {
      const { data } = await logIn({ body });
      useDeviceStore.setState({ setupToken: data.token });
      form.resetField('password');
      navigation.navigate('ChooseLocation');
    } catch (error) {
      if (!lockout.startIfLocked(error)) throw error;
    }
  }

  const footer = (
    <>
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button
        disabled={lockout.isLocked}
        label={lockout.message ?? 'Sign in'}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <StepScreen
      flowName="Wagdesk"
      footer={footer}
      subtitle="Sign in with your manager account."
      title="Set up this device"
    >
      <WelcomeBanner />
      <Column gap="lg">
        <TextField
          autoCapitalize="none"
          control={form.control}
          keyboardType="email-address"
          label="E-mail"
          name="email"
          onNext={() => form.setFocus('password')}
        />
        <TextField
          autoCapitalize="none"
          control={form.control}
          label="Password"
          name="password"
          onSubmitEditing={form.submit}
          returnKeyType="go"
          secureTextEntry
        />
      </Column>
    </StepScreen>
  );
}
