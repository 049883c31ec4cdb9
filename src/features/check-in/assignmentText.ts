import type { Assignment } from '@/services/api';
import { getFirstName, joinDetails } from '@/utils/text';

/** Describes an assignment as in "With Dana · Table 2". */
export function describeAssignment({ staff, room }: Assignment): string {
  return joinDetails(staff && `With ${getFirstName(staff.name)}`, room?.name);
}
