import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { CheckInDraft } from '../checkInSteps';

/** Returns a function that opens the current step of `draft` over the calling screen. */
export function useOpenCheckInStep(): (draft: CheckInDraft) => void {
  const navigation = useStackNavigation();
  return (draft) => {
    // The second press of a double tap arrives after the screen has lost the focus.
    if (navigation.isFocused()) navigation.push('CheckInStep', { draft });
  };
}
