import {
  type AnswerInput,
  checkInAppointment,
  checkInMembership,
  type CheckInOption,
  getApiError,
  listOwnerVisits,
  type Visit,
} from '@/services/api';

import { type CheckInDraft, getAnswerKey } from './checkInSteps';

export type CheckInFailure = { option: CheckInOption; error: unknown };
export type CheckInResult = { visits: Visit[]; failures: CheckInFailure[] };

/** Checks in each of `options` independently, so that one refusal does not affect the others. */
export async function checkInOptions(
  ownerId: string,
  options: CheckInOption[],
  answersByKey: CheckInDraft['answersByKey'],
): Promise<CheckInResult> {
  const outcomes = await Promise.all(
    options.map((option) =>
      checkInOption(ownerId, option, answersByKey[getAnswerKey(option)] ?? []).catch(
        (error: unknown): CheckInFailure => ({ option, error }),
      ),
    ),
  );
  return {
    visits: outcomes.flatMap((outcome) => ('error' in outcome ? [] : outcome)),
    failures: outcomes.filter((outcome) => 'error' in outcome),
  };
}

/**
 * Sends a request that opens a Visit. An earlier attempt that timed out may have opened it already, so an
 * `already_checked_in` refusal resolves to the owner's open Visit that satisfies `isRequestedVisit`, if any.
 */
export async function openVisit(
  ownerId: string,
  sendRequest: () => Promise<{ data: Visit }>,
  isRequestedVisit: (visit: Visit) => boolean,
): Promise<Visit> {
  try {
    return (await sendRequest()).data;
  } catch (error) {
    if (getApiError(error).code !== 'already_checked_in') throw error;
    const { data: openVisits } = await listOwnerVisits({ path: { owner_id: ownerId } });
    const visit = openVisits.find(isRequestedVisit);
    if (!visit) throw error;
    return visit;
  }
}

function checkInOption(ownerId: string, { id, kind }: CheckInOption, answers: AnswerInput[]): Promise<Visit> {
  if (kind === 'membership') {
    return openVisit(
      ownerId,
      () => checkInMembership({ body: { membershipId: id, answers } }),
      (visit) => visit.membershipId === id && visit.appointmentId === null,
    );
  }
  return openVisit(
    ownerId,
    () => checkInAppointment({ path: { appointment_id: id }, body: { answers } }),
    (visit) => visit.appointmentId === id,
  );
}
