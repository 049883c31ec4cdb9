import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import * as api from '@/services/api/generated';

import { openDevice, pressButton, startOwnerFlow } from './actions';
import type { Salon, TestOwner } from './salon';

export const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';
export const CARD_PIN = '1357';

async function addOpenVisit(salon: Salon, owner: TestOwner, petId: string, serviceId: string) {
  const appointment = await salon.addAppointment(petId, serviceId);
  const path = { appointment_id: appointment.id };
  return (await api.checkInAppointment({ client: owner.client, path, body: {} })).data;
}

/** Adds an owner whose dog Biscuit is checked in for a groom by Dana. */
export async function addGroomingVisit(salon: Salon, price = '75.00') {
  await salon.addRoom();
  await salon.addStaff();
  const service = await salon.addService({ price });
  const owner = await salon.addOwner();
  const pet = await owner.addPet();
  return { owner, pet, visit: await addOpenVisit(salon, owner, pet.id, service.id) };
}

export async function addDaycare(salon: Salon) {
  await salon.addRoom({ name: 'Playroom', roomType: 'playroom', capacity: 10 });
  return salon.addService({ name: 'Daycare', price: '38.00', roomType: 'playroom', skillTag: null });
}

/** Adds a cat, Miso, who is checked in for daycare that her membership covers. */
export async function addCoveredVisit(salon: Salon, owner: TestOwner) {
  const daycare = await addDaycare(salon);
  const plan = await salon.addPlan({ price: '0', coveredServiceIds: [daycare.id] });
  const pet = await owner.addPet({ name: 'Miso', species: 'cat' });
  await api.createFreeMemberships({ client: owner.client, body: { planId: plan.id, petIds: [pet.id] } });
  return addOpenVisit(salon, owner, pet.id, daycare.id);
}

/** Submits `cardNumber` to a new card page, and returns the id of its card entry. */
export async function addCardEntry({ client }: TestOwner, cardNumber = APPROVED_CARD_NUMBER) {
  const { data: entry } = await api.createCardEntry({ client });
  const form = new URLSearchParams({ card_number: cardNumber, expiry: '12/99', cvc: '123' });
  await fetch(entry.url, { method: 'POST', body: form });
  return entry.id;
}

export async function addPayment({ client }: TestOwner, body: Omit<api.PaymentInput, 'idempotencyKey'>) {
  return (await api.createPayment({ client, body: { ...body, idempotencyKey: randomUUID() } })).data;
}

/** Saves Visa 4242 behind `CARD_PIN`. Only a payment saves a card, so this buys a plan that covers nothing. */
export async function addSavedCard(salon: Salon, owner: TestOwner, petId: string) {
  const plan = await salon.addPlan({ name: 'Treat Club', price: '5.00' });
  await addPayment(owner, {
    planId: plan.id,
    petIds: [petId],
    expectedTotal: plan.price,
    newCard: { cardEntryId: await addCardEntry(owner), saveCard: true },
    cardPin: CARD_PIN,
  });
}

export async function listPayments({ client }: Salon, purpose: api.Payment['purpose']) {
  const { data: payments } = await api.listPayments({ client });
  return payments.filter((payment) => payment.purpose === purpose);
}

export async function openCheckOutPayment(page: Page, salon: Salon) {
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check out');
  await pressButton(page, 'Continue to payment');
}

export async function submitCardForm(page: Page, cardNumber: string) {
  const cardPage = page.frameLocator('iframe[title="Card entry"]');
  await cardPage.getByLabel('Card number').fill(cardNumber);
  await cardPage.getByLabel('Expiry').fill('1299');
  await cardPage.getByLabel('Security code').fill('123');
  await cardPage.getByRole('button', { name: 'Use this card' }).click();
}

/** Pays `amount`, as the Payment screen formats it, with a new card that is not saved. */
export async function payByNewCard(page: Page, amount: string, cardNumber = APPROVED_CARD_NUMBER) {
  await page.getByRole('radio', { name: 'New card' }).click();
  await pressButton(page, `Pay ${amount} by card`);
  await submitCardForm(page, cardNumber);
  await pressButton(page, `Pay ${amount}`);
}
