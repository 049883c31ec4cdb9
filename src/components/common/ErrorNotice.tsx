import { getErrorMessage, isRefusal } from '@/services/api';

import { Button } from './Button';
import { Notice } from './Notice';

type ErrorNoticeProps = {
  /** A failed call's error. Nothing is shown while it is null or undefined. */
  error: unknown;
  /** Offered after a timeout or an outage, where the same request can succeed. */
  onRetry?: () => void;
};

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  if (!error) return null;
  const retryButton = onRetry && !isRefusal(error) && (
    <Button label="Retry" onPress={onRetry} size="compact" variant="outline" />
  );
  return <Notice action={retryButton} message={getErrorMessage(error)} tone="error" />;
}
