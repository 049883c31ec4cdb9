import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Button, CallStaffButton, IllustratedMessage, Notice, Skeleton } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { useOpenFlow } from '@/hooks/useOpenFlow';
import { useOwner } from '@/hooks/useOwner';
import { type CheckInOption, getErrorMessage, isRefusal } from '@/services/api';

import { type CheckInFailure, checkInOptions, type CheckInResult } from '../checkInRequests';
import { type CheckInDraft, getPurposeName } from '../checkInSteps';

import { VisitConfirmation } from './VisitConfirmation';

/** Sends `draft` when it mounts, then shows who is checked in, and who is not and why. */
export function CheckInSubmission({ draft }: { draft: CheckInDraft }) {
  const owner = useOwner();
  const openFlow = useOpenFlow();
  const [result, setResult] = useState<CheckInResult | null>(null);
  const { mutate: sendOptions, isPending } = useMutation({
    mutationFn: (options: CheckInOption[]) => checkInOptions(owner.id, options, draft.answersByKey),
    onSuccess: ({ visits, failures }) =>
      setResult((previous) => ({ visits: [...(previous?.visits ?? []), ...visits], failures })),
  });
  useEffect(() => sendOptions(draft.options), [sendOptions, draft.options]);

  if (!result) {
    return (
      <StepScreen isNavigationLocked step={3} title="Checking in…">
        <Skeleton cardCount={draft.options.length} />
      </StepScreen>
    );
  }

  const { visits, failures } = result;
  if (failures.length === 0) return <VisitConfirmation visits={visits} />;

  const notices = failures.map((failure) => <FailureNotice failure={failure} key={failure.option.id} />);
  const actionVariant = visits.length > 0 ? 'soft' : 'primary';
  const actions = (
    <>
      {failures.some(({ error }) => !isRefusal(error)) ? (
        <Button
          icon="refresh"
          label="Retry"
          loading={isPending}
          onPress={() => sendOptions(failures.map(({ option }) => option))}
          variant={actionVariant}
        />
      ) : (
        <Button label="Back to the list" onPress={() => openFlow('checkIn')} variant={actionVariant} />
      )}
      <CallStaffButton topic="check_in" />
    </>
  );
  if (visits.length > 0) {
    return (
      <VisitConfirmation actions={actions} isPartial visits={visits}>
        {notices}
      </VisitConfirmation>
    );
  }
  return (
    <StepScreen contentHasTitle footer={actions} step={3} title="Check in">
      <IllustratedMessage illustration="error" title="We couldn't finish that">
        {notices}
      </IllustratedMessage>
    </StepScreen>
  );
}

function FailureNotice({ failure: { option, error } }: { failure: CheckInFailure }) {
  const state = isRefusal(error) ? "isn't" : 'may not be';
  return (
    <Notice
      message={getErrorMessage(error)}
      title={`${option.pet.name} ${state} checked in for ${getPurposeName(option)}.`}
      tone="error"
    />
  );
}
