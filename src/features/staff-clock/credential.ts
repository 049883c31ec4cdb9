import type { StaffCredential } from '@/services/api';

/** A `StaffCredential` with exactly one of its two fields. */
export type PinOrBadge =
  Required<Pick<StaffCredential, 'pin'>> | Required<Pick<StaffCredential, 'badgeToken'>>;
