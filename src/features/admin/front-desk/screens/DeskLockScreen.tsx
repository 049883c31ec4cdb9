import { Button, Column, Row } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { CredentialInput } from '@/features/staff-clock/components/CredentialInput';
import { PinSubmitButton } from '@/features/staff-clock/components/PinSubmitButton';
import { credentialPrompts, type PinOrBadge } from '@/features/staff-clock/credential';
import { useCredentialEntry } from '@/features/staff-clock/hooks/useCredentialEntry';
import { startStaffSession } from '@/features/staff-clock/staffSession';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { identifyStaff } from '@/services/api';

async function openDeskSession(credential: PinOrBadge): Promise<void> {
  const { data } = await identifyStaff({ body: credential });
  startStaffSession(data);
}

export function DeskLockScreen() {
  const navigation = useStackNavigation();
  const location = useLocation();
  // A desk can stay locked for hours, so the camera runs only on request.
  const entry = useCredentialEntry({ initialMethod: 'pin', onCredential: openDeskSession });

  function openAdminUnlock() {
    // This screen stays mounted under the next one, where its camera would keep scanning.
    entry.selectMethod('pin');
    navigation.navigate('AdminUnlock');
  }

  const adminButton = <Button label="Admin" onPress={openAdminUnlock} variant="outline" />;
  const pinButtons = (
    <Row>
      {adminButton}
      <Column fill>
        <PinSubmitButton entry={entry} icon="lock-open" label="Open front desk" />
      </Column>
    </Row>
  );
  return (
    <StepScreen
      flowName="Front desk"
      footer={entry.method === 'pin' ? pinButtons : adminButton}
      subtitle={location.name}
      title={credentialPrompts[entry.method]}
    >
      <CredentialInput entry={entry} />
    </StepScreen>
  );
}
