import { AxiosError } from 'axios';

import { useConnectionStore } from '@/stores/connectionStore';
import { createFakeAdapters, mockApi, TEST_API_URL } from '@/testing';

import { getApiError, getHealth } from './api';
import { configureApiClient } from './apiClient';

function requestWithNetworkError(elapsedMs: number) {
  configureApiClient(TEST_API_URL, createFakeAdapters().secureStorage);
  mockApi.onGet('/health').reply((config: any) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs);
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  });
  return getHealth().catch(getApiError);
}

afterEach(() => jest.mocked(Date.now).mockRestore());

test('a network error after the timeout has elapsed is a timeout', async () => {
  expect(await requestWithNetworkError(10_000)).toMatchObject({ code: 'timeout' });
  expect(useConnectionStore.getState().isOnline).toBe(true);
});

test('an earlier network error is an outage', async () => {
  expect(await requestWithNetworkError(100)).toMatchObject({ code: 'offline' });
  expect(useConnectionStore.getState().isOnline).toBe(false);
});
