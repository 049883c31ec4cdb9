import { isCancel } from 'axios';

import { setIsOnline } from '@/stores/connectionStore';
import { startSession, useSessionStore } from '@/stores/sessionStore';
import { buildApiError, buildPet, createFakeAdapters, mockApi, ownerSession, TEST_API_URL } from '@/testing';

import { createPet, getApiError, listPets, listPetsOptions } from './api';
import { configureApiClient } from './apiClient';
import { queryClient } from './queryClient';
import { resetSession } from './session';

const path = { owner_id: 'owner-1' };
const body = { name: 'Biscuit', species: 'dog' } as const;

const flushRequests = () => new Promise((resolve) => setTimeout(resolve, 10));

/** Holds every request until the returned function is called. */
function delayResponses(data: unknown) {
  let releaseResponses = () => {};
  const released = new Promise<void>((resolve) => (releaseResponses = resolve));
  mockApi.onAny().reply(() => released.then(() => [200, data]));
  return releaseResponses;
}

beforeEach(() => {
  configureApiClient(TEST_API_URL, createFakeAdapters().secureStorage);
  startSession(ownerSession);
});

test("the previous owner's slow response is not cached", async () => {
  const releaseResponses = delayResponses([buildPet()]);
  void queryClient.prefetchQuery(listPetsOptions({ path }));
  await flushRequests();

  resetSession();
  releaseResponses();
  await flushRequests();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("the previous owner's slow write never reaches its success handler", async () => {
  const releaseResponses = delayResponses(buildPet());
  const outcome = createPet({ path, body }).catch((error) => error);
  await flushRequests();

  resetSession();
  releaseResponses();

  expect(isCancel(await outcome)).toBe(true);
});

test('a reset closes the session on the server', async () => {
  resetSession();
  await flushRequests();

  expect(mockApi.history.delete).toMatchObject([
    { url: '/auth/session', headers: { 'X-Session-Token': 'owner-token' } },
  ]);
});

test('a session that expired on the server is reset', async () => {
  mockApi.onGet().reply(401, buildApiError('session_expired', 'Your session has ended.'));

  await listPets({ path, throwOnError: false });

  expect(useSessionStore.getState().session).toBeNull();
});

test('a write while offline is refused without being sent', async () => {
  setIsOnline(false);

  const error = await createPet({ path, body }).catch(getApiError);

  expect(error).toMatchObject({ code: 'offline' });
  expect(mockApi.history.post).toEqual([]);
});
