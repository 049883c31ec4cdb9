import { StepScreen } from '@/components/layout';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { identifyStaff, isRefusal, type StaffSession } from '@/services/api';
import { useIsOnline } from '@/stores/connectionStore';

import type { ClockQueue } from '../clockQueue';
import { CredentialInput } from '../components/CredentialInput';
import { OfflineClockButtons } from '../components/OfflineClockButtons';
import { PinSubmitButton } from '../components/PinSubmitButton';
import { QueuedEventCount } from '../components/QueuedEventCount';
import { credentialPrompts, type PinOrBadge } from '../credential';
import { useClockQueue } from '../hooks/useClockQueue';
import { useCredentialEntry } from '../hooks/useCredentialEntry';
import { replayQueue } from '../replayQueue';
import { startStaffSession } from '../staffSession';

/** Replays `queue` first, so that the returned status is current. Returns null if the server gives no answer. */
async function requestStaffSession(queue: ClockQueue, credential: PinOrBadge): Promise<StaffSession | null> {
  try {
    await replayQueue(queue);
    return (await identifyStaff({ body: credential })).data;
  } catch (error) {
    if (isRefusal(error)) throw error;
    return null;
  }
}

export function StaffClockScreen() {
  const navigation = useStackNavigation();
  const { isShort } = useScreenSize();
  const isOnline = useIsOnline();
  const queue = useClockQueue();
  const entry = useCredentialEntry({ initialMethod: 'badge', onCredential: handleCredential });

  async function handleCredential(credential: PinOrBadge): Promise<void> {
    const session = await requestStaffSession(queue, credential);
    // A response that arrives after Back must not leave a session open on Home.
    if (!navigation.isFocused()) return;
    if (session) {
      startStaffSession(session);
      navigation.replace('StaffDay', { credential, initialStatus: session.staff });
    } else {
      navigation.replace('OfflineClock', { credential });
    }
  }

  const subtitle = isOnline
    ? 'Clock in, clock out or see your pets.'
    : "We'll save the time and send it when we're back online.";
  const pinButtons = isOnline ? (
    <PinSubmitButton entry={entry} label="Continue" />
  ) : (
    <OfflineClockButtons credential={{ pin: entry.pin.code }} disabled={!entry.pin.canSubmit} />
  );
  return (
    <StepScreen
      flowName="Staff clock"
      footer={entry.method === 'pin' && pinButtons}
      subtitle={isShort ? undefined : subtitle}
      title={credentialPrompts[entry.method]}
    >
      <QueuedEventCount />
      <CredentialInput entry={entry} />
    </StepScreen>
  );
}
