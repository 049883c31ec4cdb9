import type { Page } from '@playwright/test';

import { bookAppointment } from '@/services/api/generated';
import { formatDay } from '@/utils/dates';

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
  test,
} from './support';

function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

async function setUpBooking(salon: Salon) {
  const [groom, owner] = await Promise.all([
    salon.addService(),
    salon.addOwner(),
    salon.addRoom(),
    salon.addStaff(),
  ]);
  const bookTomorrow = async (petName: string, time: string, serviceId = groom.id) => {
    const pet = await owner.addPet({ name: petName });
    const start = salon.getInstant(time, 1);
    await bookAppointment({ client: salon.client, body: { petId: pet.id, serviceId, start } });
  };
  return { owner, bookTomorrow };
}

async function openTomorrow(page: Page, salon: Salon) {
  await openDevice(page, salon);
  await openAdmin(page, 'Appointments');
  await getRadio(page, formatDay(salon.getDate(1))).click();
}

test('a new owner and pet are booked and get a confirmation mail', async ({ page, salon }) => {
  const email = `priya.${salon.location.id.slice(0, 6)}@example.com`;
  await setUpBooking(salon);
  await salon.addStaff({ name: 'Lee Park', pin: '2222' });
  await salon.addService({ name: 'Bath & brush', durationMin: 45, price: '45.00' });
  await openTomorrow(page, salon);
  await expect(getText(page, 'Nothing booked')).toBeVisible();
  await checkScreen(page, 'appointments-empty');
  await pressButton(page, 'Book appointment');
  await expect(getButton(page, /^Sam Keller/)).toBeVisible();
  await checkScreen(page, 'booking-owner');
  await pressButton(page, 'New owner');
  await getInput(page, 'First name').fill('Priya');
  await getInput(page, 'Last name').fill('Nair');
  await page.getByRole('dialog').getByRole('textbox', { name: /phone/i }).first().fill('2015550144');
  await getInput(page, 'E-mail').fill(email);
  await pressButton(page, 'Save owner');
  await pressButton(page, 'Add a pet');
  await getInput(page, 'Name').fill('Juniper');
  await pressButton(page, 'Save pet');
  await getRadio(page, /^Full groom/).click();
  await getRadio(page, '10:15 AM').click();
  await checkScreen(page, 'booking');

  await pressButton(page, 'Book for 10:15 AM');

  await expect(getText(page, `A confirmation is on its way to ${email}.`)).toBeVisible();
  await expect.poll(() => readMail(email)).toContain("Juniper's appointment is booked");
  await checkScreen(page, 'booking-confirmation');
  await pressButton(page, 'Done');
  await expect(getButton(page, /Juniper/)).toContainText('10:15 AM');
});

test('a time that another device books stops being offered', async ({ page, salon }) => {
  const { owner, bookTomorrow } = await setUpBooking(salon);
  await owner.addPet();
  await openTomorrow(page, salon);
  await pressButton(page, 'Book appointment');
  await pressButton(page, /^Sam Keller/);
  await getRadio(page, /^Full groom/).click();
  await getRadio(page, '9:30 AM').click();

  await bookTomorrow('Pepper', '09:30');

  await expect(getRadio(page, '9:30 AM')).toBeHidden();
  await expect(getButton(page, 'Choose a time')).toBeDisabled();
});

test('a moved appointment shows its new time and the owner is told', async ({ page, salon }) => {
  const { owner, bookTomorrow } = await setUpBooking(salon);
  await bookTomorrow('Biscuit', '09:00');
  await bookTomorrow('Pepper', '11:30');
  await openTomorrow(page, salon);
  await pressButton(page, /Biscuit/);
  await pressButton(page, 'Move');
  await getRadio(page, '2:00 PM').click();
  await checkScreen(page, 'appointment-move');

  await pressButton(page, 'Move to 2:00 PM');
  await pressButton(page, 'Done');

  await expect(getText(page, /Moved from .* 9:00.AM to .* 2:00.PM/)).toBeVisible();
  await expect.poll(() => readMail(owner.email)).toContain("Biscuit's appointment has moved");
});

test('a cancelled appointment leaves the day and the owner is told', async ({ page, salon }) => {
  const { owner, bookTomorrow } = await setUpBooking(salon);
  await bookTomorrow('Biscuit', '09:00');
  await openTomorrow(page, salon);
  await pressButton(page, /Biscuit/);
  await pressButton(page, 'Cancel appointment');
  await checkScreen(page, 'appointment-cancel');

  await pressButton(page, 'Yes, cancel it');
  await pressButton(page, 'Back');

  await expect(getText(page, 'Nothing booked')).toBeVisible();
  await expect.poll(() => readMail(owner.email)).toContain("Biscuit's appointment is cancelled");
  await pressButton(page, '1 cancelled');
  await checkScreen(page, 'appointments-cancelled');
});

test('a full day on a tablet has a column for each staff member and one for daycare', async ({
  page,
  salon,
}) => {
  const { bookTomorrow } = await setUpBooking(salon);
  const [bath, nailTrim, daycare] = await Promise.all([
    salon.addService({ name: 'Bath & brush', durationMin: 45 }),
    salon.addService({ name: 'Nail trim', durationMin: 15 }),
    salon.addService({ name: 'Daycare', durationMin: 240, roomType: 'play', skillTag: null }),
    salon.addRoom({ name: 'Table 2', capacity: 2 }),
    salon.addRoom({ name: 'Playroom', roomType: 'play', capacity: 8 }),
    salon.addStaff({ name: 'Lee Park', pin: '2222' }),
    salon.addStaff({ name: 'Noor Haddad-Featherstone', pin: '3333' }),
  ]);
  await bookTomorrow('Biscuit', '08:00');
  await bookTomorrow('Juniper', '08:30', bath.id);
  await bookTomorrow('Sir Reginald Fluffington the Third', '09:00');
  await bookTomorrow('Clover', '09:30', nailTrim.id);
  await bookTomorrow('Pepper', '09:45', bath.id);
  await bookTomorrow('Olive', '10:30');
  await bookTomorrow('Waffles', '11:00', bath.id);
  await bookTomorrow('Miso', '08:15', daycare.id);
  await bookTomorrow('Tofu', '09:00', daycare.id);
  await page.setViewportSize({ width: 1180, height: 820 });

  await openTomorrow(page, salon);

  const getBlocks = (name: string) => page.getByRole('group', { name }).getByRole('button');
  await expect(getBlocks('Dana Reyes')).toContainText(['Biscuit']);
  await expect(getBlocks('Lee Park')).toContainText(['Juniper']);
  await expect(getBlocks('No staff needed')).toHaveText([/Miso/, /Tofu/]);
  await checkScreen(page, 'appointments');
});
