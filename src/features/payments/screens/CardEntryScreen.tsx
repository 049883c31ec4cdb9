import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button, CallStaffButton, ErrorNotice, IllustratedMessage, Skeleton } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getErrorMessage } from '@/services/api';

import { CardPage } from '../components/CardPage';
import { useCardEntry } from '../hooks/useCardEntry';
import { getPaymentStep } from '../paymentStep';
import type { Purchase } from '../quotes';

const TITLE = 'Enter your card';
const LOAD_FAILURE_TITLE = "The card page didn't load";
const NOT_CHARGED_MESSAGE = "You weren't charged. Try again, or go back to pay another way.";

export function CardEntryScreen({ route }: StaticScreenProps<{ purchase: Purchase }>) {
  const { purchase } = route.params;
  const navigation = useStackNavigation();
  const { entry, creationError, pollError, replaceEntry } = useCardEntry();
  const [failedEntryId, setFailedEntryId] = useState<string | null>(null);
  const completedEntryId = entry?.status === 'completed' ? entry.id : undefined;

  useEffect(() => {
    if (completedEntryId) navigation.popTo('Payment', { purchase, cardEntryId: completedEntryId });
  }, [completedEntryId, navigation, purchase]);

  if (creationError) {
    return (
      <CardEntryFailure
        message={getErrorMessage(creationError)}
        onRetry={replaceEntry}
        title={LOAD_FAILURE_TITLE}
      />
    );
  }
  if (entry?.status === 'expired')
    return <CardEntryFailure onRetry={replaceEntry} title="The card page has expired" />;
  if (entry?.id === failedEntryId)
    return <CardEntryFailure onRetry={replaceEntry} title={LOAD_FAILURE_TITLE} />;

  return (
    <StepScreen
      scrollable={false}
      step={getPaymentStep()}
      subtitle="This kiosk never keeps your card number."
      title={TITLE}
    >
      <ErrorNotice error={pollError} />
      {entry ? (
        <CardPage onError={() => setFailedEntryId(entry.id)} url={entry.url} />
      ) : (
        <Skeleton cardCount={2} />
      )}
    </StepScreen>
  );
}

type CardEntryFailureProps = { title: string; message?: string; onRetry: () => void };

function CardEntryFailure({ title, message = NOT_CHARGED_MESSAGE, onRetry }: CardEntryFailureProps) {
  const footer = (
    <>
      <Button icon="refresh" label="Retry" onPress={onRetry} />
      <CallStaffButton topic="payment" />
    </>
  );
  return (
    <StepScreen contentHasTitle footer={footer} step={getPaymentStep()} title={TITLE}>
      <IllustratedMessage illustration="error" message={message} title={title} />
    </StepScreen>
  );
}
