import { useSessionStore } from '@/stores/sessionStore';
import { pressControl, renderScreen } from '@/testing';

import { ErrorBoundary } from './ErrorBoundary';

function FailingScreen(): never {
  throw new Error('Render failed');
}

test('a render error offers a button that resets the session', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreen(() => (
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>
  ));

  await pressControl('Back to the start');

  expect(useSessionStore.getState().session).toBeNull();
});
