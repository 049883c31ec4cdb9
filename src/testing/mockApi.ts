import { act } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import type { ApiError } from '@/services/api';
import { client } from '@/services/api/generated/client.gen';

export const TEST_API_URL = '';

/** Answers the app's requests. A path with no handler gives 404. */
export const mockApi = new MockAdapter(client.instance);

export function buildApiError(code: string, message: string, details: ApiError['details'] = {}): ApiError {
  return { code, message, details };
}

/** Returns the JSON bodies that the app sent to `path`, in order. */
export function getSentBodies(method: 'post' | 'patch' | 'put', path: string) {
  return mockApi.history[method]
    .filter(({ url }) => url === path)
    .map(({ data }) => data && JSON.parse(data));
}

/** Holds back the response to `request` until the returned function is called. */
export function deferReply(request: ReturnType<MockAdapter['onAny']>, body: unknown) {
  let sendReply = () => {};
  const reply = new Promise<[number, unknown]>((resolve) => {
    sendReply = () => resolve([200, body]);
  });
  request.reply(() => reply);
  return () => act(async () => sendReply());
}
