import { Button } from '@/components/common';
import { PinPad } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { usePinEntry } from '@/hooks/usePinEntry';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { unlockAdmin } from '@/services/api';
import { startSession } from '@/stores/sessionStore';

export function AdminUnlockScreen() {
  const navigation = useStackNavigation();
  const entry = usePinEntry({ maxLength: 6, onSubmit: openAdminSession });

  async function openAdminSession(pin: string): Promise<void> {
    const { data } = await unlockAdmin({ body: { pin } });
    // A response that arrives after Back must not open Admin for the next person.
    if (navigation.isFocused()) startSession({ kind: 'admin', token: data.sessionToken });
  }

  return (
    <StepScreen
      flowName="Admin"
      footer={
        <Button
          disabled={!entry.canSubmit}
          icon="lock-open"
          label="Open Admin"
          loading={entry.isSubmitting}
          onPress={entry.submit}
        />
      }
      subtitle="This area is for the salon's manager."
      title="Enter the admin PIN"
    >
      <PinPad entry={entry} label="Admin PIN" />
    </StepScreen>
  );
}
