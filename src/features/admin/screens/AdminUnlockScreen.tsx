import { Button } from '@/components/common';
import { PinPad } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { usePinEntry } from '@/hooks/usePinEntry';
import { unlockAdmin } from '@/services/api';
import { startSession } from '@/stores/sessionStore';

async function openAdminSession(pin: string): Promise<void> {
  const { data } = await unlockAdmin({ body: { pin } });
  startSession({ kind: 'admin', token: data.sessionToken });
}

export function AdminUnlockScreen() {
  const entry = usePinEntry({ maxLength: 6, onSubmit: openAdminSession });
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
