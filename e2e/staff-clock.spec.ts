import { checkInAppointment, createTimeEntry, getTimesheet } from '@/services/api/generated';

import {
  API_URL,
  checkScreen,
  denyCamera,
  expect,
  getButton,
  getText,
  OFFLINE_BANNER,
  openAdmin,
  openDevice,
  pickValue,
  pressButton,
  pressDigits,
  readMail,
  type Salon,
  scanQrCode,
  STAFF_PIN,
  startTapCount,
  test,
  typeStaffPin,
} from './support';

const MAX_SHIFT_DURATION_MS = 16 * 60 * 60 * 1000;

async function fetchTimesheet(salon: Salon) {
  return (await getTimesheet({ client: salon.client })).data;
}

test('acceptance 11: a badge scan opens a time entry, and a second scan closes it', async ({
  page,
  salon,
}) => {
  const { badgeToken } = await salon.addStaff({ clockedIn: false });
  await openDevice(page, salon);
  await pressButton(page, 'Staff clock');
  await checkScreen(page, 'staff-clock-badge');
  await scanQrCode(page, badgeToken);
  await expect(getText(page, 'No pets yet')).toBeVisible();
  await checkScreen(page, 'staff-day-empty');
  await pressButton(page, 'Clock In');
  await pressButton(page, 'Done');
  expect((await fetchTimesheet(salon)).entries).toMatchObject([{ method: 'qr', clockOut: null }]);

  await pressButton(page, 'Staff clock');
  await scanQrCode(page, badgeToken);
  await pressButton(page, 'Clock Out');

  await expect(getText(page, /^Clocked out at/)).toBeVisible();
  await checkScreen(page, 'staff-clock-confirmation');
  expect((await fetchTimesheet(salon)).entries).toMatchObject([{ clockOut: expect.any(String) }]);
});

test('clocking in by badge takes 2 taps', async ({ page, salon }) => {
  const { badgeToken } = await salon.addStaff({ clockedIn: false });
  await openDevice(page, salon);
  const getTapCount = await startTapCount(page);

  await pressButton(page, 'Staff clock');
  await scanQrCode(page, badgeToken);
  await pressButton(page, 'Clock In');

  await expect(getText(page, /^Clocked in at/)).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('acceptance 12: an offline clock-in by PIN appears in the timesheet after reconnecting', async ({
  page,
  context,
  salon,
}) => {
  await salon.addStaff({ clockedIn: false });
  await denyCamera(page);
  await openDevice(page, salon);
  await pressButton(page, 'Staff clock');
  await context.setOffline(true);
  await pressDigits(page, STAFF_PIN);
  await expect(getButton(page, 'Clock Out')).toBeVisible({ timeout: 30_000 });
  await checkScreen(page, 'staff-clock-offline');
  await pressButton(page, 'Clock In');
  await expect(getText(page, '1 saved time waiting to be sent')).toBeVisible();
  await pressButton(page, 'Done');

  await context.setOffline(false);
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
  await openAdmin(page, 'Timesheet');

  await expect(getButton(page, /Dana Reyes.*PIN.*Clocked in/)).toBeVisible();
});

test('a clock-in saved while the API is down survives a restart and is sent when the API returns', async ({
  page,
  salon,
}) => {
  const { badgeToken } = await salon.addStaff({ clockedIn: false });
  await openDevice(page, salon);
  await pressButton(page, 'Staff clock');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await scanQrCode(page, badgeToken);
  await expect(getText(page, 'Clocking in or out?')).toBeVisible();
  await checkScreen(page, 'staff-clock-offline-badge');
  await pressButton(page, 'Clock In');
  await expect(getText(page, /^Clock-in saved at/)).toBeVisible();
  await checkScreen(page, 'staff-clock-queued');
  await page.reload();
  await pressButton(page, 'Staff clock');
  await expect(getText(page, '1 saved time waiting to be sent')).toBeVisible();
  await page.getByRole('tab', { name: 'Enter PIN' }).click();
  await checkScreen(page, 'staff-clock-waiting');

  await page.unrouteAll();

  await expect(getText(page, '1 saved time waiting to be sent')).toBeHidden();
  expect((await fetchTimesheet(salon)).entries).toMatchObject([{ method: 'qr', clockOut: null }]);
});

test('a badge still works after five wrong PINs have locked the pad', async ({ page, salon }) => {
  const { badgeToken } = await salon.addStaff();
  await openDevice(page, salon);
  await pressButton(page, 'Staff clock');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await typeStaffPin(page, '9999');
    await pressButton(page, 'Continue');
  }
  await expect(getText(page, /Too many tries\. Try again in/)).toBeVisible();
  await checkScreen(page, 'staff-clock-locked');

  await page.getByRole('tab', { name: 'Scan badge' }).click();
  await scanQrCode(page, badgeToken);

  await expect(getText(page, 'Hi, Dana')).toBeVisible();
});

test('Mark ready at the Staff Clock e-mails the owner', async ({ page, salon }) => {
  const { badgeToken } = await salon.addStaff();
  await salon.addRoom();
  const service = await salon.addService();
  const owner = await salon.addOwner();
  const appointment = await salon.addAppointment((await owner.addPet({ name: 'Pepper' })).id, service.id, 0);
  await salon.addAppointment((await owner.addPet()).id, service.id, 90);
  await checkInAppointment({ client: owner.client, path: { appointment_id: appointment.id }, body: {} });
  await openDevice(page, salon);
  await pressButton(page, 'Staff clock');
  await scanQrCode(page, badgeToken);
  await expect(getText(page, 'Expected')).toBeVisible();
  await checkScreen(page, 'staff-day');

  await pressButton(page, 'Mark ready: Pepper');

  await expect(getText(page, /^Ready$/)).toBeVisible();
  await expect.poll(() => readMail(owner.email)).toContain('Pepper is ready for pick-up');
});

test('a forgotten clock-out asks for the real end time before the next clock-in', async ({ page, salon }) => {
  const { id: staffId, badgeToken } = await salon.addStaff({ clockedIn: false });
  // The API refuses an entry that is already stale, so this one becomes stale 5 seconds after it is added.
  const clockIn = new Date(Date.now() - MAX_SHIFT_DURATION_MS + 5_000).toISOString();
  await createTimeEntry({ client: salon.client, body: { staffId, clockIn, reason: 'Evening shift' } });
  await openDevice(page, salon);
  await expect.poll(async () => (await fetchTimesheet(salon)).reviewEntries).toHaveLength(1);
  await pressButton(page, 'Staff clock');
  await scanQrCode(page, badgeToken);
  await expect(getText(page, 'Your last shift is still open')).toBeVisible();
  await checkScreen(page, 'staff-day-stale');

  await pressButton(page, 'Enter end time');
  await pickValue(page, 'End time', '22:00');
  await checkScreen(page, 'staff-day-end-time');
  await pressButton(page, 'Save end time');

  await expect(getButton(page, 'Clock In')).toBeVisible();
  expect((await fetchTimesheet(salon)).reviewEntries).toMatchObject([{ stale: false, needsReview: true }]);
});

test('a staff PIN opens a desk device at Today, with the menu behind it', async ({ page, salon }) => {
  await salon.addStaff();
  await openDevice(page, salon, 'desk');
  await pressDigits(page, STAFF_PIN);
  await checkScreen(page, 'desk-lock');

  await pressButton(page, 'Open front desk');

  await expect(getText(page, 'Pets here')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Lock')).toBeVisible();
});
