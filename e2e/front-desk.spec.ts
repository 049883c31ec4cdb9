import type { Page } from '@playwright/test';

import * as api from '@/services/api/generated';

import {
  addPayment,
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  pressDigits,
  readMail,
  type Salon,
  STAFF_PIN,
  startOwnerFlow,
  test as salonTest,
} from './support';

/** `page` is the desk device; `kiosk` is a second device with its own storage. */
const test = salonTest.extend<{ kiosk: Page }>({
  kiosk: async ({ browser, salon }, provide) => {
    const context = await browser.newContext();
    const kiosk = await context.newPage();
    await openDevice(kiosk, salon);
    await provide(kiosk);
    await context.close();
  },
});

async function openDeskBoard(page: Page, salon: Salon) {
  await openDevice(page, salon, 'desk');
  await pressDigits(page, STAFF_PIN);
  await pressButton(page, 'Open front desk');
  await expect(getText(page, 'Pets here')).toBeVisible();
}

async function bookGroom(salon: Salon, minutesFromNow = 20) {
  await Promise.all([salon.addRoom(), salon.addStaff()]);
  const [service, owner] = await Promise.all([salon.addService(), salon.addOwner()]);
  const pet = await owner.addPet({ breed: 'Beagle', weightKg: '11.113', notes: 'Afraid of the dryer.' });
  return { owner, appointment: await salon.addAppointment(pet.id, service.id, minutesFromNow) };
}

async function checkInAtDesk({ client }: Salon, appointment: api.Booking) {
  return (await api.checkInAtDesk({ client, path: { appointment_id: appointment.id } })).data;
}

async function addBusyMorning(salon: Salon) {
  const { client } = salon;
  const { owner, appointment } = await bookGroom(salon);
  const [bath, nailTrim] = await Promise.all([
    salon.addService({ name: 'Bath & brush', price: '45.00', requiredPetFields: ['rabiesExpiry'] }),
    salon.addAddOn(appointment.serviceId),
    salon.addRoom({ name: 'Wash room', capacity: 3 }),
    salon.addStaff({ name: 'Lee Park', pin: '2222' }),
    salon.addStaff({ name: 'Noor Haddad', pin: '3333' }),
    api.updateLocationSettings({ client, body: { openingHours: salon.location.openingHours } }),
  ]);
  const bookBath = async (pet: Partial<api.PetInput>, minutesFromNow: number) =>
    salon.addAppointment((await owner.addPet(pet)).id, bath.id, minutesFromNow);

  await checkInAtDesk(salon, appointment);
  await api.assignAddOn({
    client: owner.client,
    body: { appointmentId: appointment.id, addOnId: nailTrim.id },
  });
  const readyVisit = await checkInAtDesk(salon, await bookBath({ name: 'Pepper' }, -55));
  await api.markVisitReady({ client, path: { visit_id: readyVisit.id } });
  await bookBath({ name: 'Juniper' }, -22);
  await checkInAtDesk(salon, await bookBath({ name: 'Waffles' }, 10));
  await bookBath({ name: 'Olive', species: 'cat' }, 150);
  await bookBath({ name: 'Clover', species: 'other', rabiesExpiry: null }, 270);

  const [{ id: planId }, miso] = await Promise.all([
    salon.addPlan(),
    owner.addPet({ name: 'Miso', species: 'cat' }),
  ]);
  const { data: question } = await api.createQuestion({
    client,
    body: { planId, prompt: 'Any medication today?', kind: 'yesno' },
  });
  await addPayment(owner, {
    planId,
    petIds: [miso.id],
    expectedTotal: '249.00',
    manualPayment: { method: 'cash', pin: STAFF_PIN },
  });
  const { data: memberships } = await api.listOwnerMemberships({
    client: owner.client,
    path: { owner_id: owner.id },
  });
  await api.checkInMembership({
    client: owner.client,
    body: { membershipId: memberships[0]!.id, answers: [{ questionId: question.id, value: true }] },
  });
}

test('a check-in at the kiosk appears on a desk device with no reload', async ({ page, kiosk, salon }) => {
  await bookGroom(salon);
  await openDeskBoard(page, salon);
  await page.getByRole('tab', { name: 'Here 0' }).click();
  await checkScreen(page, 'today-desk');

  await startOwnerFlow(kiosk, 'Check in');
  await pressButton(kiosk, /^Check in/);

  await expect(page.getByRole('group', { name: 'Here now' })).toContainText('Biscuit');
});

test('Call staff raises an alert until it is dismissed', async ({ page, kiosk, salon }) => {
  await bookGroom(salon, 180);
  await openDeskBoard(page, salon);
  await startOwnerFlow(kiosk, 'Check in');
  await pressButton(kiosk, 'Call staff');
  await expect(getText(page, 'Someone needs help checking in')).toBeVisible();
  await checkScreen(page, 'today-alert');

  await pressButton(page, 'Dismiss the call from Front door');

  await expect(getText(page, 'Someone needs help')).toBeHidden();
});

test('a call for staff also reaches someone who is outside Today', async ({ page, kiosk, salon }) => {
  await salon.addStaff();
  await openDeskBoard(page, salon);
  await pressButton(page, 'Back');
  await pressButton(page, /^Owners/);
  await pressButton(kiosk, 'Check in');
  await pressDigits(kiosk, '2015550199');
  await pressButton(kiosk, 'Find me');

  await pressButton(kiosk, 'Call staff');

  await expect(getText(page, 'Someone needs help finding their account')).toBeVisible();
  await checkScreen(page, 'admin-alert');
  await checkScreen(kiosk, 'lookup-staff-called');
});

test('Mark ready after a check-in at the desk e-mails the owner', async ({ page, salon }) => {
  const { owner } = await bookGroom(salon, 120);
  await openDeskBoard(page, salon);
  await pressButton(page, /^Biscuit/);
  await expect(getText(page, 'Afraid of the dryer.')).toBeVisible();
  await checkScreen(page, 'appointment-details');
  await pressButton(page, 'Check in');

  await pressButton(page, 'Mark ready');

  await expect.poll(() => readMail(owner.email)).toContain('Biscuit is ready for pick-up');
  await expect(getText(page, "We've e-mailed the owner.")).toBeVisible();
  await checkScreen(page, 'visit-details');
});

test('a visit whose price is adjusted to zero is checked out at the desk', async ({ page, salon }) => {
  await checkInAtDesk(salon, (await bookGroom(salon)).appointment);
  await openDeskBoard(page, salon);
  await page.getByRole('tab', { name: 'Here 1' }).click();
  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Adjust price');
  await getInput(page, 'New price').fill('0');
  await getInput(page, 'Reason').fill('Redo of last week');
  await checkScreen(page, 'visit-price');

  await pressButton(page, 'Save price');
  await expect(getText(page, '−$75.00')).toBeVisible();
  await pressButton(page, 'Check out');
  await checkScreen(page, 'visit-check-out');
  await pressButton(page, 'Yes, check out');

  await expect(getText(page, 'Checked out at the desk')).toBeVisible();
});

test('a reassigned appointment shows its new staff member and room', async ({ page, salon }) => {
  await bookGroom(salon);
  await Promise.all([salon.addStaff({ name: 'Lee Park', pin: '2222' }), salon.addRoom({ name: 'Table 2' })]);
  await openDeskBoard(page, salon);
  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Reassign');
  await page.getByRole('radio', { name: 'Lee Park' }).click();
  await page.getByRole('radio', { name: 'Table 2' }).click();
  await checkScreen(page, 'appointment-reassign');

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Biscuit/)).toContainText('Lee · Table 2');
});

test('a busy morning is sorted into three columns on a tablet', async ({ page, salon }) => {
  await addBusyMorning(salon);
  await page.setViewportSize({ width: 1180, height: 820 });
  await openDevice(page, salon);

  await openAdmin(page);

  const getCards = (name: string) => page.getByRole('group', { name }).getByRole('button');
  await expect(getCards('Expected')).toHaveText([/Juniper.*min late/, /Olive/, /Clover.*Details missing/]);
  await expect(getCards('Here now')).toHaveText([/Biscuit.*Nail trim/, /Waffles/, /Miso.*Read answers/]);
  await expect(getCards('Ready for pick-up')).toHaveText([/Pepper.*\$45\.00 due/]);
  await checkScreen(page, 'today');
});

test("a member pet's card opens the answers given at check-in", async ({ page, salon }) => {
  await addBusyMorning(salon);
  await openDeskBoard(page, salon);
  await page.getByRole('tab', { name: 'Here 3' }).click();

  await pressButton(page, /^Miso/);

  await expect(getText(page, 'Any medication today?')).toBeVisible();
  await checkScreen(page, 'visit-answers');
});

test("today's time grid opens at the current time", async ({ page, salon }) => {
  await addBusyMorning(salon);
  await page.setViewportSize({ width: 1180, height: 820 });
  await openDevice(page, salon);

  await openAdmin(page, 'Appointments');

  await expect(getButton(page, /^Biscuit, Full groom.*Here now/)).toBeInViewport();
  await expect(getText(page, /^8 AM$/)).not.toBeInViewport();
  await checkScreen(page, 'appointments-today');
});
