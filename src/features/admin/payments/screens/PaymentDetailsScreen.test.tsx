import { act, screen } from '@testing-library/react-native';

import type { PaymentDetails } from '@/services/api';
import { setIsOnline } from '@/stores/connectionStore';
import {
  adminSession,
  buildApiError,
  buildPaymentDetails,
  buildRefund,
  fillInput,
  getSentBodies,
  mockApi,
  pressControl,
  renderScreen,
} from '@/testing';

import { PaymentDetailsScreen } from './PaymentDetailsScreen';

const PAYMENT_PATH = '/admin/payments/payment-1';
const REFUNDS_PATH = `${PAYMENT_PATH}/refunds`;

function renderDetails(overrides: Partial<PaymentDetails> = {}) {
  mockApi.onGet(PAYMENT_PATH).reply(200, buildPaymentDetails(overrides));
  return renderScreen(PaymentDetailsScreen, { session: adminSession, params: { paymentId: 'payment-1' } });
}

async function sendPartialRefund() {
  await pressControl('Refund');
  await fillInput('Amount', '20');
  await fillInput('Reason', 'Late');
  await pressControl('Refund $20.00');
}

test('a refund needs a reason', async () => {
  await renderDetails();
  await pressControl('Refund');
  await fillInput('Reason', '  ');

  await pressControl('Refund $75.00');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getSentBodies('post', REFUNDS_PATH)).toEqual([]);
});

test('a refund that timed out is resent unchanged, even after its sheet was closed', async () => {
  mockApi.onPost(REFUNDS_PATH).timeoutOnce().onPost(REFUNDS_PATH).reply(201, buildRefund());
  await renderDetails();
  await sendPartialRefund();
  await screen.findByText("We don't know yet if this refund went through");
  await pressControl('Close');

  await pressControl('Refund');
  await pressControl('Refund $20.00');

  await screen.findByText('Refunded $20.00.');
  const [firstBody, secondBody] = getSentBodies('post', REFUNDS_PATH);
  expect(secondBody).toEqual(firstBody);
});

test('a refused refund can be corrected, and is sent with a new key', async () => {
  const refusal = buildApiError('refund_exceeds_payment', 'You can refund up to $5.00.');
  mockApi.onPost(REFUNDS_PATH).replyOnce(409, refusal);
  mockApi.onPost(REFUNDS_PATH).reply(201, buildRefund({ amount: '5.00' }));
  await renderDetails();
  await sendPartialRefund();
  await screen.findByText(refusal.message);

  await fillInput('Amount', '5');
  await pressControl('Refund $5.00');

  await screen.findByText('Refunded $5.00.');
  const [firstBody, secondBody] = getSentBodies('post', REFUNDS_PATH);
  expect(secondBody.amount).toBe('5');
  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

test.each([
  ['pending', /The refund of \$20.00 is processing/],
  ['failed', /The refund of \$20.00 didn't go through/],
] as const)('a %s refund is reported as such', async (status, expectedMessage) => {
  mockApi.onPost(REFUNDS_PATH).reply(201, buildRefund({ status }));
  await renderDetails();

  await sendPartialRefund();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a refunded membership points to the owner's page", async () => {
  const { onNavigate } = await renderDetails({ purpose: 'membership', refundedAmount: '75.00' });

  await pressControl("Open the owner's page");

  expect(onNavigate).toHaveBeenCalledWith({ name: 'OwnerDetails', params: { ownerId: 'owner-1' } });
});

test('a failed payment shows its cause and offers no refund', async () => {
  await renderDetails({ status: 'failed', failureMessage: 'That card was declined.' });

  expect(await screen.findByText('That card was declined. Nothing was charged.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

test('a refused receipt shows the cause', async () => {
  const refusal = buildApiError('email_missing', 'Add an e-mail address for Sam Keller first.');
  mockApi.onPost(`${PAYMENT_PATH}/receipt`).reply(409, refusal);
  await renderDetails({ ownerEmail: null });

  await pressControl('Resend receipt');

  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
});

test('a refund cannot be started offline', async () => {
  await renderDetails();
  const refundButton = await screen.findByRole('button', { name: 'Refund' });

  act(() => setIsOnline(false));

  expect(refundButton).toBeDisabled();
});
