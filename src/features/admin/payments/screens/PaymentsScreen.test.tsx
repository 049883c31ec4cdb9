import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { adminSession, buildPaymentDetails, mockApi, pressControl, renderScreen } from '@/testing';

import { PaymentsScreen } from './PaymentsScreen';

const PAYMENTS_PATH = /^\/admin\/payments\?/;
const totals = {
  paymentCount: 2,
  amount: '120.00',
  tax: '8.00',
  tips: '12.00',
  refundedAmount: '20.00',
  netAmount: '100.00',
  methods: [],
};

function renderPayments() {
  mockApi.onGet(/^\/admin\/payments\/totals/).reply(200, totals);
  return renderScreen(PaymentsScreen, { session: adminSession });
}

function getLatestListUrl() {
  return mockApi.history.get.findLast(({ url }) => PAYMENTS_PATH.test(url!))?.url;
}

test('the totals name their tips, tax and refunds', async () => {
  mockApi.onGet(PAYMENTS_PATH).reply(200, []);

  await renderPayments();

  expect(
    await screen.findByText('2 payments, including $12.00 in tips and $8.00 in tax, less $20.00 in refunds.'),
  ).toBeOnTheScreen();
});

test('the previous arrow lists the day before', async () => {
  mockApi.onGet(PAYMENTS_PATH).reply(200, []);
  await renderPayments();

  await pressControl('Previous period');

  await screen.findByText('No payments');
  expect(getLatestListUrl()).toContain('startDate=2027-01-10&endDate=2027-01-10');
});

test('the end of a full page loads the next one', async () => {
  const fullPage = Array.from({ length: 50 }, (_, index) => buildPaymentDetails({ id: `payment-${index}` }));
  mockApi.onGet(PAYMENTS_PATH).replyOnce(200, fullPage).onGet(PAYMENTS_PATH).reply(200, []);
  await renderPayments();
  const dayHeading = await screen.findByText('Monday, January 11');

  await act(async () => fireEvent(dayHeading, 'endReached'));

  await waitFor(() => expect(getLatestListUrl()).toContain('page=2'));
});

test('Retry loads the list after a timeout', async () => {
  mockApi.onGet(PAYMENTS_PATH).timeoutOnce().onGet(PAYMENTS_PATH).reply(200, [buildPaymentDetails()]);
  await renderPayments();

  await pressControl('Retry');

  expect(await screen.findByText('Sam Keller')).toBeOnTheScreen();
});
