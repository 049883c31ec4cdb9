import type { StaffSession } from '@/services/api';
import { startSession } from '@/stores/sessionStore';

export function startStaffSession({ sessionToken, staff }: StaffSession): void {
  startSession({ kind: 'staff', token: sessionToken, staffName: staff.name });
}
