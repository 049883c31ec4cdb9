import type { StaffCredential } from '@/services/api';

/** A `StaffCredential` with exactly one of its two fields. */
export type PinOrBadge =
  Required<Pick<StaffCredential, 'pin'>> | Required<Pick<StaffCredential, 'badgeToken'>>;

export type CredentialMethod = 'badge' | 'pin';

export const credentialPrompts: Record<CredentialMethod, string> = {
  badge: 'Show your badge',
  pin: 'Enter your PIN',
};
