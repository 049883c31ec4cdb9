import { adjustVisitPrice, listSavedCards, updateLocationSettings } from '@/services/api/generated';

import {
  addGroomingVisit,
  addSavedCard,
  APPROVED_CARD_NUMBER,
  CARD_PIN,
  checkScreen,
  DECLINED_CARD_NUMBER,
  expect,
  getButton,
  getText,
  listOpenVisits,
  listPayments,
  openCheckOutPayment,
  payByNewCard,
  pressButton,
  pressDigits,
  readMail,
  Salon,
  STAFF_PIN,
  submitCardForm,
  test,
} from './support';

test('a declined card leaves the Visit open, and a saved card then closes it', async ({ page, salon }) => {
  const { owner, pet } = await addGroomingVisit(salon, '90.00');
  await addSavedCard(salon, owner, pet.id);
  await openCheckOutPayment(page, salon);
  await page.getByRole('radio', { name: '20%' }).click();

  await payByNewCard(page, '$108.00', DECLINED_CARD_NUMBER);

  await expect(getText(page, 'That card was declined.')).toBeVisible();
  expect(await listOpenVisits(owner)).toHaveLength(1);

  await page.getByRole('radio', { name: 'Visa •••• 4242' }).click();
  await checkScreen(page, 'payment-declined');
  await pressButton(page, 'Pay $108.00');
  await pressDigits(page, CARD_PIN);

  await expect(getText(page, 'Paid $108.00')).toBeVisible();
  await checkScreen(page, 'check-out-paid');
  expect(await listOpenVisits(owner)).toEqual([]);
  const payments = await listPayments(salon, 'checkout');
  expect(payments.map(({ status }) => status).sort()).toEqual(['failed', 'succeeded']);
});

const EXACT_AMOUNTS = [
  { currency: 'USD', price: '19.99', taxRate: '0', amount: '19.99', text: '$19.99' },
  { currency: 'JPY', price: '5005', taxRate: '8', amount: '5405', text: '¥5,405' },
];

for (const { currency, price, taxRate, amount, text } of EXACT_AMOUNTS) {
  test(`${text} is the same on screen, in the payment and on the receipt`, async ({ page }) => {
    const salon = await Salon.create({ currency });
    await updateLocationSettings({ client: salon.client, body: { taxRate } });
    const { owner } = await addGroomingVisit(salon, price);
    await openCheckOutPayment(page, salon);

    await payByNewCard(page, text);

    await expect(getText(page, /^Paid/)).toHaveText(`Paid ${text}`);
    expect(await listPayments(salon, 'checkout')).toMatchObject([{ amount }]);
    await expect.poll(() => readMail(owner.email)).toContain(`Total paid: ${text}\n`);
  });
}

test('a response that misses the timeout gives one charge and Success', async ({ page, salon }) => {
  await addGroomingVisit(salon);
  await openCheckOutPayment(page, salon);
  // The server receives the first request, and the app never receives its response.
  let requestCount = 0;
  await page.route('**/payments', (route) => {
    requestCount += 1;
    return requestCount === 1 ? route.fetch() : route.continue();
  });

  await payByNewCard(page, '$75.00');

  const heading = getText(page, 'Processing your payment');
  await expect
    .poll(() => heading.evaluate((element) => element.checkVisibility({ opacityProperty: true })))
    .toBe(true);
  await expect(getButton(page, 'Start over')).toBeHidden();
  await checkScreen(page, 'payment-processing');
  await expect(getText(page, 'Paid $75.00')).toBeVisible({ timeout: 30_000 });
  expect(requestCount).toBe(2);
  expect(await listPayments(salon, 'checkout')).toMatchObject([{ status: 'succeeded' }]);
});

test('staff confirm a desk payment with a typed tip', async ({ page, salon }) => {
  await addGroomingVisit(salon);
  await openCheckOutPayment(page, salon);
  await page.getByRole('radio', { name: 'Other' }).click();
  await pressDigits(page, '12.5');
  await checkScreen(page, 'payment-tip');
  await pressButton(page, 'Add tip');
  await page.getByRole('radio', { name: 'Pay at the desk' }).click();
  await pressButton(page, 'Pay $87.50 at the desk');
  await checkScreen(page, 'payment-desk');
  await pressButton(page, 'Card terminal');
  await pressDigits(page, STAFF_PIN);
  await checkScreen(page, 'payment-desk-confirmation');

  await pressButton(page, 'Confirm $87.50 received');

  await expect(getText(page, 'Card terminal · $12.50 tip included')).toBeVisible();
  expect(await listPayments(salon, 'checkout')).toMatchObject([
    { method: 'terminal', tip: '12.50', amount: '87.50' },
  ]);
});

test('a new card is saved behind a PIN that is typed twice', async ({ page, salon }) => {
  const { owner } = await addGroomingVisit(salon);
  await openCheckOutPayment(page, salon);
  await pressButton(page, 'Pay $75.00 by card');
  await expect(page.getByTitle('Card entry')).toBeVisible();
  await checkScreen(page, 'payment-card-entry');
  await submitCardForm(page, APPROVED_CARD_NUMBER);
  await page.getByRole('checkbox', { name: 'Save this card' }).click();
  await checkScreen(page, 'payment-new-card');
  await pressButton(page, 'Choose a PIN and pay');
  await pressDigits(page, CARD_PIN);
  await checkScreen(page, 'payment-new-pin');

  await pressDigits(page, CARD_PIN);

  await expect(getText(page, 'Paid $75.00')).toBeVisible();
  const { data: cards } = await listSavedCards({ client: owner.client, path: { owner_id: owner.id } });
  expect(cards).toMatchObject([{ brand: 'Visa', lastFour: '4242' }]);
});

test('a price that staff change during payment is shown and not charged', async ({ page, salon }) => {
  const { owner, pet, visit } = await addGroomingVisit(salon);
  await addSavedCard(salon, owner, pet.id);
  await openCheckOutPayment(page, salon);
  await pressButton(page, 'Pay $75.00');
  const body = { price: '85.00', reason: 'Matted coat' };
  await adjustVisitPrice({ client: salon.client, path: { visit_id: visit.id }, body });

  await pressDigits(page, CARD_PIN);

  await expect(getText(page, 'Your total has changed to $85.00.')).toBeVisible();
  await expect(getButton(page, 'Pay $85.00')).toBeVisible();
  await checkScreen(page, 'payment-total-changed');
  expect(await listPayments(salon, 'checkout')).toEqual([]);
});
