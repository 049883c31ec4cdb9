import { act, fireEvent, screen } from '@testing-library/react-native';

import { setIsOnline } from '@/stores/connectionStore';
import {
  buildApiError,
  buildCardEntry,
  buildPayment,
  buildQuote,
  fillInput,
  getSentBodies,
  mockApi,
  pressControl,
  pressDigits,
  renderScreen,
} from '@/testing';

import { PaymentScreen } from './PaymentScreen';

const CARDS_PATH = '/owners/owner-1/cards';
const purchase = { visitIds: ['visit-1'] };
const declinedPayment = buildPayment({ status: 'failed', failureMessage: 'That card was declined.' });

beforeEach(() => {
  mockApi.onPost('/payments/quote').reply(200, buildQuote());
  mockApi.onGet(CARDS_PATH).reply(200, [{ id: 'card-1', brand: 'Visa', lastFour: '4242' }]);
  mockApi.onPost('/payments').reply(201, buildPayment());
});

function renderPayment(cardEntryId?: string) {
  return renderScreen(PaymentScreen, { flow: 'checkOut', params: { purchase, cardEntryId } });
}

async function payBySavedCard(amount = '$75.00') {
  await pressControl(`Pay ${amount}`);
  await pressDigits('1357');
}

test('a percentage tip is sent beside the total that was shown', async () => {
  await renderPayment();
  await pressControl('15%', 'radio');

  await payBySavedCard('$86.25');

  expect(getSentBodies('post', '/payments')).toMatchObject([{ expectedTotal: '75.00', tip: '11.25' }]);
});

test('a typed tip that the server refuses stays in its sheet with the reason', async () => {
  await renderPayment();
  await pressControl('Other', 'radio');
  await pressDigits('999');
  const error = buildApiError('validation_failed', '', { fields: { tip: 'That number is too large.' } });
  mockApi.onPost('/payments/quote').reply(422, error);

  await pressControl('Add tip');

  expect(await screen.findByText('That number is too large.')).toBeOnTheScreen();
  expect(screen.getByText('$999')).toBeOnTheScreen();
});

test.each([
  [401, buildApiError('invalid_credentials', "That PIN didn't match. 4 tries left."), /4 tries left/],
  [429, buildApiError('locked', 'Too many tries.', { retryAfterSec: 300 }), /Try again in \d:\d\d/],
])('a PIN refused with status %i is explained on the PIN pad', async (status, error, expectedText) => {
  mockApi.onPost('/payments').reply(status, error);
  await renderPayment();

  await payBySavedCard();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Enter your card PIN')).toBeOnTheScreen();
});

test('a retry after a decline uses a new idempotency key', async () => {
  mockApi.onPost('/payments').reply(201, declinedPayment);
  await renderPayment();
  await payBySavedCard();

  await payBySavedCard();

  const [firstBody, secondBody] = getSentBodies('post', '/payments');
  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

test('another payment in progress is explained, with Call staff', async () => {
  mockApi.onPost('/payments').reply(409, buildApiError('payment_in_progress', 'Still going through.'));
  await renderPayment();

  await payBySavedCard();

  expect(await screen.findByText('Still going through.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call staff' })).toBeOnTheScreen();
});

test('removing a card whose PIN is forgotten selects New card', async () => {
  mockApi.onDelete(`${CARDS_PATH}/card-1`).reply(204);
  await renderPayment();
  await pressControl('Pay $75.00');
  await pressControl('Forgot your PIN?');
  mockApi.onGet(CARDS_PATH).reply(200, []);

  await pressControl('Remove card');

  expect(await screen.findByRole('radio', { name: /New card/, checked: true })).toBeOnTheScreen();
  expect(mockApi.history.delete).toMatchObject([{ url: `${CARDS_PATH}/card-1` }]);
});

test('with no gateway, Pay at the desk is the only method', async () => {
  mockApi.onPost('/payments/quote').reply(200, buildQuote({ cardsOffered: false, tipsOffered: false }));
  await renderPayment();

  expect(await screen.findByRole('radio')).toHaveTextContent(/Pay at the desk/);
});

test('a staff badge confirms a cash payment', async () => {
  await renderPayment();
  await pressControl(/Pay at the desk/, 'radio');
  await pressControl('Pay $75.00 at the desk');
  await pressControl(/Cash/);
  await pressControl('Scan badge', 'tab');

  await fillInput('QR code', 'b'.repeat(32));

  const [{ manualPayment }] = getSentBodies('post', '/payments');
  expect(manualPayment).toEqual({ method: 'cash', badgeToken: 'b'.repeat(32) });
});

test('the other methods stay available when saved cards fail to load', async () => {
  mockApi.onGet(CARDS_PATH).reply(409, buildApiError('cards_unavailable', 'Unavailable.'));
  await renderPayment();

  expect(await screen.findByText("We couldn't load your saved cards.")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Pay at the desk/ })).toBeOnTheScreen();
});

test('paying is disabled while offline', async () => {
  await renderPayment();
  const payButton = await screen.findByRole('button', { name: 'Pay $75.00' });

  act(() => setIsOnline(false));

  expect(payButton).toBeDisabled();
});

test('a total that has dropped to zero leads back', async () => {
  mockApi.onPost('/payments/quote').reply(200, buildQuote({ total: '0.00' }));
  await renderPayment();

  await pressControl('Go back to finish');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

describe('with an entered card', () => {
  const card = { brand: 'Amex', lastFour: '0005' };
  const onEntry = () => mockApi.onGet('/payments/card-entries/entry-1');

  beforeEach(async () => {
    onEntry().reply(200, buildCardEntry({ status: 'completed', card }));
    await renderPayment('entry-1');
    await pressControl(/Amex/, 'radio');
    await pressControl('Pay $75.00 by card');
  });

  test('a double tap sends one request', async () => {
    const payButton = screen.getByRole('button', { name: 'Pay $75.00' });

    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });

    expect(getSentBodies('post', '/payments')).toHaveLength(1);
  });

  test('two different new PINs pay nothing', async () => {
    await pressControl(/Save this card/, 'checkbox');
    await pressControl('Choose a PIN and pay');
    await pressDigits('1357');

    await pressDigits('1358');

    expect(screen.getByText(/Those didn't match/)).toBeOnTheScreen();
    expect(getSentBodies('post', '/payments')).toEqual([]);
  });

  test('a decline removes the card from the list', async () => {
    mockApi.onPost('/payments').reply(201, declinedPayment);
    onEntry().reply(200, buildCardEntry({ status: 'expired', card }));

    await pressControl('Pay $75.00');

    expect(await screen.findByText('Credit or debit')).toBeOnTheScreen();
  });
});
