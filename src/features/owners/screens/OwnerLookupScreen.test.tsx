import { deferReply, getSentBodies, mockApi, pressControl, pressDigits, renderScreen } from '@/testing';

import { OwnerLookupScreen } from './OwnerLookupScreen';

const LOOKUP_PATH = /^\/owners\?/;
const match = { id: 'owner-1', maskedName: 'Sa*** K.' };

async function submitPhone() {
  const result = await renderScreen(OwnerLookupScreen, { params: {}, session: null });
  await pressDigits('2015550123');
  await pressControl('Find me');
  return result;
}

test('a match opens the last-4 check', async () => {
  const sendReply = deferReply(mockApi.onGet(LOOKUP_PATH), [match]);
  const { onNavigate } = await submitPhone();

  await sendReply();

  expect(onNavigate).toHaveBeenCalledWith({ name: 'OwnerVerification', params: { match } });
});

test('a match that arrives after the number was edited is ignored', async () => {
  const sendReply = deferReply(mockApi.onGet(LOOKUP_PATH), [match]);
  const { onNavigate } = await submitPhone();
  await pressControl('Delete');

  await sendReply();

  expect(onNavigate).not.toHaveBeenCalled();
});

test('an owner who is not found can call staff', async () => {
  mockApi.onGet(LOOKUP_PATH).reply(200, []);
  await submitPhone();

  await pressControl('Call staff');

  expect(getSentBodies('post', '/alerts')).toEqual([{ topic: 'lookup' }]);
});
