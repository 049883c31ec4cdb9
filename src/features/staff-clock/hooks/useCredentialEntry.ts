import { useState } from 'react';

import { useCameraPermission } from '@/hooks/useCameraPermission';
import { type PinEntry, usePinEntry } from '@/hooks/usePinEntry';

import type { CredentialMethod, PinOrBadge } from '../credential';

type CredentialEntryOptions = {
  initialMethod: CredentialMethod;
  /** A rejection is shown by the pad or under the viewfinder. */
  onCredential: (credential: PinOrBadge) => Promise<unknown>;
};

export type CredentialEntry = {
  method: CredentialMethod;
  isCameraGranted: boolean;
  pin: PinEntry;
  badgeError: unknown;
  isSubmitting: boolean;
  selectMethod: (method: CredentialMethod) => void;
  submitBadge: (badgeToken: string) => void;
};

/** The state behind a `CredentialInput`. With the camera denied, the method is always `pin`. */
export function useCredentialEntry({ initialMethod, onCredential }: CredentialEntryOptions): CredentialEntry {
  const permission = useCameraPermission();
  const [selectedMethod, setSelectedMethod] = useState(initialMethod);
  const [isSubmittingBadge, setIsSubmittingBadge] = useState(false);
  const [badgeError, setBadgeError] = useState<unknown>(null);
  const pin = usePinEntry({ maxLength: 6, onSubmit: (code) => onCredential({ pin: code }) });

  async function submitBadge(badgeToken: string) {
    setBadgeError(null);
    setIsSubmittingBadge(true);
    try {
      await onCredential({ badgeToken });
    } catch (error) {
      setBadgeError(error);
    }
    setIsSubmittingBadge(false);
  }

  function selectMethod(method: CredentialMethod) {
    setBadgeError(null);
    setSelectedMethod(method);
  }

  return {
    method: permission === 'denied' ? 'pin' : selectedMethod,
    isCameraGranted: permission === 'granted',
    pin,
    badgeError,
    isSubmitting: isSubmittingBadge || pin.isSubmitting,
    selectMethod,
    submitBadge: (badgeToken) => void submitBadge(badgeToken),
  };
}
