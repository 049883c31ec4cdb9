import type { Page } from '@playwright/test';

import { formatTimeZone } from '@/utils/timeZones';

import {
  addAddOn,
  addRoom,
  addService,
  addStaffMember,
  ADMIN_PIN,
  checkScreen,
  expect,
  findMidMorningTimeZone,
  getInput,
  getText,
  openAdmin,
  OWNER_PHONE,
  payByNewCard,
  pressButton,
  pressRow,
  readMail,
  saveOpeningHours,
  selectOption,
  signIn,
  STAFF_PIN,
  startOwnerFlow,
  test,
  typeStaffPin,
} from './support';

const OWNER_EMAIL = 'first.customer@example.com';

test.use({ viewport: { width: 1180, height: 820 } });

async function bindToNewLocation(page: Page) {
  await signIn(page);
  await expect(getText(page, 'No locations yet')).toBeVisible();
  await checkScreen(page, 'setup-no-locations');
  await pressButton(page, 'Add a location');
  await getInput(page, 'Salon name').fill('Maple Street Grooming');
  await selectOption(page, 'Country', 'United States');
  await selectOption(page, 'Time zone', formatTimeZone(findMidMorningTimeZone()));
  await selectOption(page, 'Currency', 'USD');
  await getInput(page, 'Admin PIN').fill(ADMIN_PIN);
  await checkScreen(page, 'setup-add-location');
  await pressButton(page, 'Add location');
  await expect(getText(page, 'How will you use this device?')).toBeVisible();
  await checkScreen(page, 'setup-name-device');
  await pressButton(page, 'Finish setup');
}

async function setUpSalon(page: Page) {
  await openAdmin(page);
  await pressRow(page, 'Set your hours');
  await saveOpeningHours(page);
  await pressButton(page, 'Rooms');
  await addRoom(page);
  await pressButton(page, 'Staff');
  await addStaffMember(page);
  await pressButton(page, 'Services');
  await addService(page);
  await addAddOn(page);
}

async function bookFirstAppointment(page: Page) {
  await pressButton(page, 'Appointments');
  await pressButton(page, 'Book appointment');
  await pressButton(page, 'New owner');
  await getInput(page, 'First name').fill('Sam');
  await getInput(page, 'Last name').fill('Keller');
  await getInput(page, 'Phone').fill(OWNER_PHONE);
  await getInput(page, 'E-mail').fill(OWNER_EMAIL);
  await pressButton(page, 'Save owner');
  await pressButton(page, 'Add a pet');
  await getInput(page, 'Name').fill('Biscuit');
  await pressButton(page, 'Save pet');
  await page.getByRole('radio', { name: /^Full groom/ }).click();
  await page
    .getByRole('radio', { name: /\d AM$/ })
    .nth(1)
    .click();
  await pressButton(page, /^Book for/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back to kiosk');
}

async function clockIn(page: Page) {
  await pressButton(page, 'Staff clock');
  await typeStaffPin(page, STAFF_PIN);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Clock In');
  await pressButton(page, 'Done');
}

async function checkInWithAddOn(page: Page) {
  await startOwnerFlow(page, 'Check in');
  await getInput(page, 'Emergency contact').fill('Jo, 201-555-0188');
  await page.getByRole('checkbox', { name: 'I accept the waiver' }).click();
  await pressButton(page, 'Save and continue');
  await pressButton(page, 'Continue with Biscuit');
  await page.getByRole('checkbox', { name: /^Nail trim/ }).click();
  await expect(getText(page, '$90.00')).toBeVisible();
  await pressButton(page, 'Check in');
  await pressButton(page, 'Done');
}

test('a salon goes from an empty database to its first paid visit', async ({ page }) => {
  test.slow();
  await bindToNewLocation(page);
  await setUpSalon(page);
  await bookFirstAppointment(page);
  await clockIn(page);
  await checkInWithAddOn(page);

  await startOwnerFlow(page, 'Check out');
  await pressButton(page, 'Continue to payment');
  await payByNewCard(page, '$90.00');

  await expect(getText(page, 'Paid $90.00')).toBeVisible();
  await expect.poll(() => readMail(OWNER_EMAIL)).toMatch(/Nail trim.*\$15\.00/);
});
