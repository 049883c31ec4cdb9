import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { OwnerSession } from '@/services/api';
import { getSelectedFlow, startSession } from '@/stores/sessionStore';

/** Returns a function that starts an identified owner's session and continues with the flow they chose. */
export function useOwnerSessionStart(): (ownerSession: OwnerSession) => void {
  const navigation = useStackNavigation();
  const openFlow = useOpenFlow();

  return ({ sessionToken, owner }) => {
    // A response that arrives after Back must not show this owner to the next person.
    if (!navigation.isFocused()) return;
    startSession({ kind: 'owner', token: sessionToken, owner });
    if (owner.missingFields.length === 0) openFlow(getSelectedFlow());
    else navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'ProfileCompletion' }] });
  };
}
