import type { Page } from '@playwright/test';

import {
  addCardEntry,
  addGroomingVisit,
  addPayment,
  APPROVED_CARD_NUMBER,
  checkScreen,
  DECLINED_CARD_NUMBER,
  expect,
  exportCsv,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  readMail,
  type Salon,
  STAFF_PIN,
  test,
} from './support';

/** Sam Keller pays $75.00 for a groom and tips $10.00, in cash. */
async function addCashCheckOut(salon: Salon) {
  const { owner, visit } = await addGroomingVisit(salon);
  const payment = await addPayment(owner, {
    visitIds: [visit.id],
    tip: '10.00',
    expectedTotal: '75.00',
    manualPayment: { method: 'cash', pin: STAFF_PIN },
  });
  return { owner, payment };
}

/** An owner with a long name buys a $249.00 membership, with one attempt for each of `cardNumbers`. */
async function addCardMembership(salon: Salon, cardNumbers = [APPROVED_CARD_NUMBER]) {
  const plan = await salon.addPlan();
  const owner = await salon.addOwner({
    firstName: 'Maximiliana',
    lastName: 'Featherstonehaugh-Wolfe',
    phone: '2015550161',
  });
  const pet = await owner.addPet({ name: 'Waffles' });
  for (const cardNumber of cardNumbers) {
    await addPayment(owner, {
      planId: plan.id,
      petIds: [pet.id],
      expectedTotal: '249.00',
      newCard: { cardEntryId: await addCardEntry(owner, cardNumber) },
    });
  }
}

async function openPayments(page: Page, salon: Salon) {
  await openDevice(page, salon);
  await openAdmin(page, 'Payments');
}

test("the list shows the chosen day's payments and totals", async ({ page, salon }) => {
  await addCashCheckOut(salon);
  await addCardMembership(salon, [DECLINED_CARD_NUMBER, APPROVED_CARD_NUMBER]);
  await openPayments(page, salon);
  await expect(getText(page, '$334.00')).toBeVisible();
  await expect(getButton(page, /Maximiliana.*Failed/)).toBeVisible();
  await checkScreen(page, 'admin-payments');

  await pressButton(page, /^Dates:/);
  await checkScreen(page, 'admin-date-range');
  await page.getByRole('radio', { name: 'Yesterday' }).click();

  await expect(getText(page, 'No payments')).toBeVisible();
  await checkScreen(page, 'admin-payments-empty');
});

test("a partial refund lowers the day's total", async ({ page, salon }) => {
  await addCashCheckOut(salon);
  await openPayments(page, salon);
  await pressButton(page, /Sam Keller/);
  await expect(getText(page, 'Confirmed by Dana Reyes')).toBeVisible();
  await checkScreen(page, 'admin-payment-details');

  await pressButton(page, 'Refund');
  await getInput(page, 'Amount').fill('20');
  await getInput(page, 'Reason').fill('Biscuit was not dry at pick-up');
  await checkScreen(page, 'admin-refund');
  await pressButton(page, 'Refund $20.00');
  await expect(getText(page, 'Refunded $20.00.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getText(page, '$65.00')).toBeVisible();
  await expect(getButton(page, /Sam Keller.*Partly refunded/)).toBeVisible();
});

test('a card payment can be refunded in full', async ({ page, salon }) => {
  await addCardMembership(salon);
  await openPayments(page, salon);
  await pressButton(page, /Maximiliana/);

  await pressButton(page, 'Refund');
  await getInput(page, 'Reason').fill('Moving away');
  await pressButton(page, 'Refund $249.00');

  await expect(getText(page, 'Refunded $249.00.')).toBeVisible();
  await expect(getButton(page, 'Refund')).toBeHidden();
  await checkScreen(page, 'admin-payment-refunded');
});

test('a resent receipt reaches the owner', async ({ page, salon }) => {
  const { owner } = await addCashCheckOut(salon);
  await openPayments(page, salon);
  await pressButton(page, /Sam Keller/);

  await pressButton(page, 'Resend receipt');

  await expect(getText(page, `The receipt is on its way to ${owner.email}.`)).toBeVisible();
  await expect.poll(() => readMail(owner.email).match(/Subject: Your receipt/g)).toHaveLength(2);
});

test("the export holds the day's payments", async ({ page, salon }) => {
  const { payment } = await addCashCheckOut(salon);
  await openPayments(page, salon);

  const { fileName, content } = await exportCsv(page);

  expect(fileName).toMatch(/^payments-.+\.csv$/);
  expect(content).toContain(`"${payment.receiptNumber}","Sam Keller"`);
});
