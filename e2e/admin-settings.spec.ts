import { getLocationSettings, listDevices, unlockAdmin } from '@/services/api/generated';

import {
  addRoom,
  addService,
  addStaffMember,
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pickValue,
  pressButton,
  pressChip,
  pressRow,
  saveOpeningHours,
  selectOption,
  submitForm,
  test,
} from './support';

test('the setup checklist leads through its steps and then disappears', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page);

  await pressButton(page, 'Set your hours');
  await pressButton(page, 'Keep these hours');
  await expect(getText(page, '1 of 4 done')).toBeVisible();
  await checkScreen(page, 'admin-setup-checklist', { maxWidth: 820 });
  await pressButton(page, 'Add a room');
  await addRoom(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Add your staff');
  await addStaffMember(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a service');
  await addService(page);
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Back to kiosk')).toBeVisible();
  await expect(getText(page, 'Get ready to open')).toBeHidden();
});

test('changed settings are saved and reach the kiosk', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Settings');
  await expect(getButton(page, /^Country/)).toContainText('United States');
  await checkScreen(page, 'admin-settings');

  await pressRow(page, 'Name');
  await getInput(page, 'Salon name').fill('Harbor Hounds');
  await submitForm(page, 'Save');
  for (const [label, searchText] of Object.entries({
    Country: 'Canada',
    'Time zone': 'Halifax',
    Currency: 'CAD',
  })) {
    await pressRow(page, label);
    await selectOption(page, label, searchText);
    await submitForm(page, 'Save');
  }
  await pressRow(page, 'Tax rate');
  await getInput(page, 'Tax rate').fill('8.875');
  await submitForm(page, 'Save');
  await pressRow(page, 'Tips');
  await pressChip(page, 'No');
  await submitForm(page, 'Save');
  await pressRow(page, 'Waiver');
  await checkScreen(page, 'admin-settings-waiver');
  await getInput(page, 'Waiver text').fill('Be kind.\n\nBe on time.');
  await submitForm(page, 'Save');
  await pressRow(page, 'Idle timeout');
  await pressChip(page, '5 minutes');
  await checkScreen(page, 'admin-settings-idle-timeout');
  await submitForm(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back to kiosk');

  await expect(page.getByRole('heading', { name: 'Harbor Hounds' })).toBeVisible();
  expect((await getLocationSettings({ client: salon.client })).data).toMatchObject({
    country: 'CA',
    timezone: 'America/Halifax',
    currency: 'CAD',
    taxRate: '8.875',
    tipsEnabled: false,
    waiverText: 'Be kind.\n\nBe on time.',
    idleTimeoutSec: 300,
  });
});

test('a changed admin PIN opens Admin', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Settings');
  await pressRow(page, 'Admin PIN');
  await getInput(page, 'New admin PIN').fill('135790');
  await getInput(page, 'Repeat the PIN').fill('135790');
  await checkScreen(page, 'admin-settings-pin');

  await pressButton(page, 'Save');

  await expect(getText(page, 'Admin PIN changed')).toBeVisible();
  expect(
    (await unlockAdmin({ client: salon.client, body: { pin: '135790' } })).data.sessionToken,
  ).toBeTruthy();
});

test('a closing time before the opening time is refused', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Settings');
  await pressRow(page, 'Opening hours');

  await pressRow(page, 'Sunday');
  await pickValue(page, 'Closes', '07:00');
  await pressButton(page, 'Save hours');
  await expect(page.getByRole('alert')).toContainText('Closing time must be after opening time.');
  await checkScreen(page, 'admin-day-hours');
});

test('hours that end at midnight are copied to the open days only', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Settings');
  await pressRow(page, 'Opening hours');
  await pressRow(page, 'Sunday');
  await pressChip(page, 'Closed');
  await submitForm(page, 'Save hours');

  await saveOpeningHours(page, { openTime: '09:30', closeTime: '00:00' });

  expect((await getLocationSettings({ client: salon.client })).data.openingHours).toEqual(
    [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, openTime: '09:30', closeTime: '24:00' })),
  );
  await checkScreen(page, 'admin-opening-hours');
});

test('a revoked device returns to Device Setup', async ({ browser, page, salon }) => {
  const deskPage = await browser.newPage();
  await openDevice(deskPage, salon, 'desk');
  await openDevice(page, salon);
  await openAdmin(page, 'Settings');
  await pressRow(page, 'Devices');
  await expect(getText(page, 'This device')).toBeVisible();
  await checkScreen(page, 'admin-devices');

  await page.getByRole('group', { name: 'Back room' }).getByRole('button', { name: 'Revoke' }).click();
  await submitForm(page, 'Yes, revoke');
  await deskPage.reload();

  await expect(getText(page, 'Back room')).toBeHidden();
  await expect(getText(deskPage, 'Set up this device')).toBeVisible();
  await deskPage.close();
});

test('Exit kiosk revokes this device and returns to Device Setup', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Settings');

  await pressButton(page, 'Exit kiosk');
  await pressButton(page, 'Yes, exit kiosk');

  await expect(getText(page, 'Set up this device')).toBeVisible();
  expect((await listDevices({ client: salon.client })).data).toMatchObject([{ name: 'Office' }]);
});
