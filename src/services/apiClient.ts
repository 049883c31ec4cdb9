import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import type { SecureStorage } from '@/adapters/types';
import { setIsOnline, useConnectionStore } from '@/stores/connectionStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { useSessionStore } from '@/stores/sessionStore';

import { getApiError } from './api';
import type { Auth } from './api/generated/client';
import { client } from './api/generated/client.gen';
import { clearBinding } from './deviceBinding';
import { getSessionSignal, resetSession } from './session';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The `Date.now()` value at which `timeout` elapses. */
    deadline?: number;
  }
}

const REQUEST_TIMEOUT_MS = 10_000;

export function configureApiClient(apiUrl: string, secureStorage: SecureStorage): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });
  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use(prepareRequest);
  response.clear();
  response.use(handleResponse, (error) => handleFailure(error, secureStorage));
}

function getToken({ scheme }: Auth): string | undefined {
  if (scheme !== 'bearer') return useSessionStore.getState().session?.token;
  const { binding, setupToken } = useDeviceStore.getState();
  return binding?.token ?? setupToken ?? undefined;
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (config.method !== 'get' && !useConnectionStore.getState().isOnline) {
    throw new AxiosError('Write refused while offline', AxiosError.ERR_NETWORK, config);
  }
  // Queries bring their own signal, which clearing the query cache aborts.
  config.signal ??= getSessionSignal();
  // setConfig copies the token callback into axios' defaults, where `auth` means Basic credentials.
  config.auth = undefined;
  if (config.timeout) config.deadline = Date.now() + config.timeout;
  return config;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  setIsOnline(true);
  return response;
}

async function handleFailure(error: unknown, secureStorage: SecureStorage): Promise<never> {
  if (isUnflaggedTimeout(error)) error.code = AxiosError.ETIMEDOUT;
  const { code } = getApiError(error);
  if (code === 'offline' || code === 'service_unavailable') setIsOnline(false);
  if (code === 'session_expired' && wasSentWithCurrentSession(error)) resetSession();
  if (code === 'setup_unauthorized') await clearBinding(secureStorage);
  if (code === 'device_unauthorized' && useDeviceStore.getState().binding) await clearBinding(secureStorage);
  throw error;
}

/** React Native on Android reports OkHttp's call timeout as a network error, without a `timeout` event. */
function isUnflaggedTimeout(error: unknown): error is AxiosError {
  if (!isAxiosError(error) || error.code !== AxiosError.ERR_NETWORK) return false;
  return Date.now() >= (error.config?.deadline ?? Infinity);
}

function wasSentWithCurrentSession(error: unknown): boolean {
  const { session } = useSessionStore.getState();
  return (
    session !== null && isAxiosError(error) && error.config?.headers['X-Session-Token'] === session.token
  );
}
