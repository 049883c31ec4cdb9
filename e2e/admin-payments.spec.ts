import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import * as api from '@/services/api/generated';

import {
  checkScreen,
  expect,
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

type Owner = Awaited<ReturnType<Salon['addOwner']>>;

async function createPayment({ client }: Owner, body: Omit<api.PaymentInput, 'idempotencyKey'>) {
  return (await api.createPayment({ client, body: { ...body, idempotencyKey: randomUUID() } })).data;
}

/** Sam Keller pays $75.00 for a groom and tips $10.00, in cash. */
async function addCashCheckOut(salon: Salon) {
  await Promise.all([salon.addRoom(), salon.addStaff()]);
  const service = await salon.addService();
  const owner = await salon.addOwner();
  const appointment = await salon.addAppointment((await owner.addPet()).id, service.id);
  const { data: visit } = await api.checkInAppointment({
    client: owner.client,
    path: { appointment_id: appointment.id },
    body: {},
  });
  const payment = await createPayment(owner, {
    visitIds: [visit.id],
    tip: '10.00',
    expectedTotal: '75.00',
    manualPayment: { method: 'cash', pin: STAFF_PIN },
  });
  return { owner, payment };
}

/** An owner with a long name buys a $249.00 membership, with one attempt for each of `cardNumbers`. */
async function addCardMembership(salon: Salon, cardNumbers = ['4242424242424242']) {
  const plan = await salon.addPlan();
  const owner = await salon.addOwner({
    firstName: 'Maximiliana',
    lastName: 'Featherstonehaugh-Wolfe',
    phone: '2015550161',
  });
  const pet = await owner.addPet({ name: 'Waffles' });
  for (const cardNumber of cardNumbers) {
    const { data: cardEntry } = await api.createCardEntry({ client: owner.client });
    const cardForm = new URLSearchParams({ card_number: cardNumber, expiry: '12/99', cvc: '123' });
    await fetch(cardEntry.url, { method: 'POST', body: cardForm });
    await createPayment(owner, {
      planId: plan.id,
      petIds: [pet.id],
      expectedTotal: '249.00',
      newCard: { cardEntryId: cardEntry.id },
    });
  }
}

async function openPayments(page: Page, salon: Salon) {
  await openDevice(page, salon);
  await openAdmin(page, 'Payments');
}

test("the list shows the chosen day's payments and totals", async ({ page, salon }) => {
  await addCashCheckOut(salon);
  await addCardMembership(salon, ['4000000000000002', '4242424242424242']);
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

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);

  expect(download.suggestedFilename()).toMatch(/^payments-.+\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toContain(`"${payment.receiptNumber}","Sam Keller"`);
});
