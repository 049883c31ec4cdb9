import type { MembershipQuestion } from '@/services/api';
import { joinDetails } from '@/utils/text';

export const questionKindLabels = { yesno: 'Yes or no', text: 'Text', choice: 'Choice' } satisfies Record<
  MembershipQuestion['kind'],
  string
>;

/** Describes a question as in "Calm / Playful · Required". */
export function describeQuestion({ kind, options, required }: MembershipQuestion): string {
  return joinDetails(
    kind === 'choice' ? options.join(' / ') : questionKindLabels[kind],
    required ? 'Required' : 'Optional',
  );
}
