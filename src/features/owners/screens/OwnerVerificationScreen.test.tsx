import { useSessionStore } from '@/stores/sessionStore';
import { deferReply, mockApi, pressControl, pressDigits, renderScreen, testOwner } from '@/testing';

import { OwnerVerificationScreen } from './OwnerVerificationScreen';

async function submitLastFour() {
  const sendReply = deferReply(mockApi.onPost('/owners/owner-1/verify'), {
    sessionToken: 'owner-token',
    owner: testOwner,
  });
  const match = { id: 'owner-1', maskedName: 'Sa*** K.' };
  await renderScreen(OwnerVerificationScreen, { params: { match }, session: null });
  await pressDigits('0123');
  return sendReply;
}

test('accepted digits start an owner session', async () => {
  const sendReply = await submitLastFour();

  await sendReply();

  expect(useSessionStore.getState().session?.kind).toBe('owner');
});

test('digits that are accepted after "Not me" start no session', async () => {
  const sendReply = await submitLastFour();
  await pressControl('Not me');

  await sendReply();

  expect(useSessionStore.getState().session).toBeNull();
});
