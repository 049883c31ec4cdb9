import { getApiError } from '@/services/api';
import { configureApiClient } from '@/services/apiClient';
import { resetSession } from '@/services/session';
import { setIsOnline } from '@/stores/connectionStore';
import {
  buildApiError,
  buildPayment,
  createFakeAdapters,
  getSentBodies,
  mockApi,
  TEST_API_URL,
} from '@/testing';

import { RESEND_INTERVAL_MS, submitPayment } from './submitPayment';

const request = { visitIds: ['visit-1'], expectedTotal: '75.00', savedCardId: 'card-1', cardPin: '1357' };
const onPayment = () => mockApi.onPost('/payments');

beforeEach(() => {
  jest.useFakeTimers();
  configureApiClient(TEST_API_URL, createFakeAdapters().secureStorage);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['a timeout', () => onPayment().timeoutOnce()],
  ['a server error', () => onPayment().replyOnce(500)],
  ['a pending payment', () => onPayment().replyOnce(201, buildPayment({ status: 'pending' }))],
])('after %s the same request is sent again', async (_name, mockFirstResponse) => {
  mockFirstResponse();
  onPayment().replyOnce(201, buildPayment());

  const result = submitPayment(request);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(await result).toMatchObject({ status: 'succeeded' });
  const [firstBody, secondBody] = getSentBodies('post', '/payments');
  expect(secondBody).toEqual({ ...request, idempotencyKey: firstBody.idempotencyKey });
});

test('a payment interrupted by an outage resolves once the connection returns', async () => {
  onPayment().networkErrorOnce();
  onPayment().replyOnce(201, buildPayment());
  const result = submitPayment(request);
  await jest.advanceTimersByTimeAsync(5 * RESEND_INTERVAL_MS);

  setIsOnline(true);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(await result).toMatchObject({ status: 'succeeded' });
});

test('a payment started offline is refused at once', async () => {
  setIsOnline(false);

  expect(await submitPayment(request).catch(getApiError)).toMatchObject({ code: 'offline' });
  expect(getSentBodies('post', '/payments')).toEqual([]);
});

test('a refusal ends the attempt', async () => {
  onPayment().reply(409, buildApiError('total_changed', 'Your total has changed.'));

  expect(await submitPayment(request).catch(getApiError)).toMatchObject({ code: 'total_changed' });
});

test('nothing is resent after the session has ended', async () => {
  onPayment().timeout();
  const onRejected = jest.fn();
  submitPayment(request).catch(onRejected);
  await jest.advanceTimersByTimeAsync(1);

  resetSession();
  await jest.advanceTimersByTimeAsync(5 * RESEND_INTERVAL_MS);

  expect(onRejected).toHaveBeenCalled();
  expect(getSentBodies('post', '/payments')).toHaveLength(1);
});
