import { randomUUID } from 'node:crypto';

import { createTimeEntry, getTimesheet, replayClockEvents } from '@/services/api/generated';

import {
  checkScreen,
  expect,
  exportCsv,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pickValue,
  pressButton,
  type Salon,
  selectOption,
  STAFF_PIN,
  test,
} from './support';

async function addEntry(salon: Salon, staffId: string, startTime: string, endTime: string) {
  const times = { clockIn: salon.getInstant(startTime), clockOut: salon.getInstant(endTime) };
  await createTimeEntry({
    client: salon.client,
    body: { staffId, reason: 'Left the badge at home', ...times },
  });
}

test("a person's total adds up their shifts", async ({ page, salon }) => {
  const dana = await salon.addStaff({ clockedIn: false });
  const maximiliana = await salon.addStaff({
    name: 'Maximiliana Featherstonehaugh-Cholmondeley',
    pin: '2222',
  });
  await addEntry(salon, dana.id, '05:00', '07:30');
  await addEntry(salon, dana.id, '08:00', '09:45');
  await addEntry(salon, maximiliana.id, '06:00', '09:05');
  await openDevice(page, salon);
  await openAdmin(page, 'Timesheet');
  await expect(getText(page, '7 h 20 min')).toBeVisible();
  await checkScreen(page, 'timesheet');

  await page.getByRole('tab', { name: 'Per person' }).click();
  await checkScreen(page, 'timesheet-totals', { maxWidth: 820 });
  await pressButton(page, /Dana Reyes.*4 h 15 min/);

  await expect(getButton(page, /Dana Reyes/)).toHaveCount(2);
  await checkScreen(page, 'timesheet-person');
});

test('a correction changes the hours and keeps the old times with its reason', async ({ page, salon }) => {
  const staff = await salon.addStaff({ clockedIn: false });
  await addEntry(salon, staff.id, '06:00', '09:00');
  await openDevice(page, salon);
  await openAdmin(page, 'Timesheet');
  await pressButton(page, /Dana Reyes/);

  await pickValue(page, 'End time', '09:30');
  await getInput(page, 'Reason').fill('Stayed to clean up');
  await pressButton(page, 'Save correction');

  await pressButton(page, /Dana Reyes.*3 h 30 min/);
  await expect(getText(page, 'Stayed to clean up')).toBeVisible();
  await expect(getText(page, /Was .*6:00 AM – 9:00 AM$/)).toBeVisible();
  await checkScreen(page, 'timesheet-correction');
});

test('a missed shift can be added', async ({ page, salon }) => {
  await salon.addStaff({ clockedIn: false });
  await openDevice(page, salon);
  await openAdmin(page, 'Timesheet');
  await expect(getText(page, 'No shifts on these dates')).toBeVisible();
  await checkScreen(page, 'timesheet-empty');

  await pressButton(page, 'Add shift');
  await checkScreen(page, 'timesheet-new-entry');
  await selectOption(page, 'Staff member', 'Dana');
  await pickValue(page, 'Start time', '07:00');
  await pickValue(page, 'End time', '09:15');
  await getInput(page, 'Reason').fill('The kiosk was unplugged');
  await pressButton(page, 'Save shift');

  await expect(getButton(page, /Dana Reyes.*7:00 AM – 9:15 AM.*2 h 15 min/)).toBeVisible();
});

test('held events are added to the timesheet or dismissed', async ({ page, salon }) => {
  const staff = await salon.addStaff({ clockedIn: false });
  await replayClockEvents({
    client: salon.client,
    body: {
      events: [
        { eventId: randomUUID(), action: 'in', occurredAt: salon.getInstant('07:00'), pin: '9999' },
        { eventId: randomUUID(), action: 'out', occurredAt: salon.getInstant('09:00'), pin: STAFF_PIN },
      ],
    },
  });
  await openDevice(page, salon);
  await openAdmin(page, 'Timesheet');
  await expect(getText(page, '2 times need review')).toBeVisible();
  await checkScreen(page, 'timesheet-review-notice');
  await pressButton(page, 'Review');
  await expect(getText(page, 'The PIN matched nobody')).toBeVisible();
  await checkScreen(page, 'timesheet-review');

  await getButton(page, 'Dismiss').first().click();
  await pressButton(page, 'Dismiss this time');
  await expect(getText(page, 'The PIN matched nobody')).toBeHidden();
  await pressButton(page, 'Count it');
  await pickValue(page, 'Start time', '07:00');
  await checkScreen(page, 'timesheet-resolution');
  await getInput(page, 'Reason').fill('Mistyped the PIN');
  await pressButton(page, 'Save shift');

  await expect(getText(page, 'All reviewed')).toBeVisible();
  const { data: timesheet } = await getTimesheet({ client: salon.client });
  expect(timesheet.entries).toMatchObject([{ staffId: staff.id, durationMin: 120 }]);
});

test('the export holds the shown shifts and totals', async ({ page, salon }) => {
  const staff = await salon.addStaff({ clockedIn: false });
  await addEntry(salon, staff.id, '06:00', '09:30');
  await openDevice(page, salon);
  await openAdmin(page, 'Timesheet');
  const { content } = await exportCsv(page);

  expect(content).toMatch(/"Dana Reyes","Shift",".* 06:00",".* 09:30","210"/);
  expect(content).toMatch(/"Dana Reyes","Total",.*"3\.50"/);
});
