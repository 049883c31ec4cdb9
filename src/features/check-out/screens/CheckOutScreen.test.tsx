import { screen, waitFor } from '@testing-library/react-native';

import type { Visit } from '@/services/api';
import {
  buildApiError,
  buildLineItem,
  buildQuote,
  getSentBodies,
  groomVisit,
  mockApi,
  pressControl,
  renderScreen,
} from '@/testing';

import { CheckOutScreen } from './CheckOutScreen';

const onQuote = () => mockApi.onPost('/payments/quote');

function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return { ...groomVisit, estimatedReadyAt: null, serviceInProgress: false, ...overrides };
}

function renderCheckOut(visits = [buildVisit()]) {
  mockApi.onGet('/owners/owner-1/visits').reply(200, visits);
  return renderScreen(CheckOutScreen, { flow: 'checkOut' });
}

beforeEach(() => void onQuote().reply(200, buildQuote()));

test("a pet's Visits share one card", async () => {
  const lineItems = [buildLineItem(), buildLineItem({ description: 'Daycare', visitId: 'visit-2' })];
  onQuote().reply(200, buildQuote({ lineItems }));
  await renderCheckOut([buildVisit(), buildVisit({ id: 'visit-2' })]);

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Full groom.*Daycare/);
});

test('tax has its own line', async () => {
  onQuote().reply(200, buildQuote({ tax: '6.00', total: '81.00' }));
  await renderCheckOut();

  expect(await screen.findByText('Tax')).toBeOnTheScreen();
  expect(screen.getByText('$6.00')).toBeOnTheScreen();
});

test.each([
  ['2027-01-11T16:15:00+00:00', /Not ready until about 11:15 AM/],
  ['2027-01-11T14:45:00+00:00', /Not ready yet/],
])('a pet expected at %s has a note and can still check out', async (estimatedReadyAt, expectedNote) => {
  await renderCheckOut([buildVisit({ serviceInProgress: true, estimatedReadyAt })]);

  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeEnabled();
});

test('with no pet selected, a hint replaces the button', async () => {
  await renderCheckOut();

  await pressControl(/Biscuit/, 'checkbox');

  expect(screen.getByText('Tap each pet who is going home.')).toBeOnTheScreen();
  expect(screen.queryByText('Continue to payment')).toBeNull();
});

test('a zero total closes every Visit of the pet', async () => {
  onQuote().reply(200, buildQuote({ total: '0.00' }));
  mockApi.onPost(/checkout$/).reply(200, {});
  const { onNavigate } = await renderCheckOut([buildVisit(), buildVisit({ id: 'visit-2' })]);

  await pressControl('Check out now');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({
      name: 'CheckOutConfirmation',
      params: { petNames: ['Biscuit'] },
    }),
  );
  expect(getSentBodies('post', '/visits/visit-1/checkout')).toHaveLength(1);
  expect(getSentBodies('post', '/visits/visit-2/checkout')).toHaveLength(1);
});

test('a charge added after a zero total was shown leads to payment', async () => {
  onQuote().reply(200, buildQuote({ total: '0.00' }));
  mockApi.onPost(/checkout$/).reply(() => {
    onQuote().reply(200, buildQuote());
    return [409, buildApiError('payment_required', "There's $75.00 to pay first.")];
  });
  await renderCheckOut();

  await pressControl('Check out now');

  expect(await screen.findByRole('button', { name: 'Continue to payment' })).toBeEnabled();
  expect(screen.getByText("There's $75.00 to pay first.")).toBeOnTheScreen();
});

test('a quote that timed out loads on Retry', async () => {
  onQuote().timeout();
  await renderCheckOut();
  await screen.findByText("That didn't load");
  onQuote().reply(200, buildQuote());

  await pressControl('Retry');

  expect(await screen.findByText('Total due')).toBeOnTheScreen();
});
