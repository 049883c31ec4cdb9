import { useSessionStore } from '@/stores/sessionStore';
import { deferReply, mockApi, pressControl, pressDigits, renderScreen } from '@/testing';

import { AdminUnlockScreen } from './AdminUnlockScreen';

async function submitPin() {
  const sendReply = deferReply(mockApi.onPost(/unlock/), { sessionToken: 'admin-token' });
  await renderScreen(AdminUnlockScreen, { session: null });
  await pressDigits('2468');
  await pressControl('Open Admin');
  return sendReply;
}

test('an accepted PIN starts an admin session', async () => {
  const sendReply = await submitPin();

  await sendReply();

  expect(useSessionStore.getState().session?.kind).toBe('admin');
});

test('a PIN that is accepted after Back starts no session', async () => {
  const sendReply = await submitPin();
  await pressControl('Back');

  await sendReply();

  expect(useSessionStore.getState().session).toBeNull();
});
