import { getStaffBadge, identifyStaff } from '@/services/api/generated';

import {
  addStaffMember,
  checkScreen,
  deleteRecord,
  expect,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  pressChip,
  pressRow,
  submitForm,
  test,
} from './support';

test('a staff member is added and edited', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Staff');
  await expect(getText(page, 'No staff yet')).toBeVisible();
  await checkScreen(page, 'admin-staff-empty');

  await addStaffMember(page);
  await pressRow(page, 'Dana Reyes');
  await pressButton(page, 'Edit name and skills');
  await pressChip(page, 'Nails', 'checkbox');
  await checkScreen(page, 'admin-staff-editor');
  await submitForm(page, 'Save staff member');
  await expect(getText(page, 'Grooming · Nails')).toBeVisible();
});

test('a deactivated staff member can be reactivated', async ({ page, salon }) => {
  await salon.addStaff({ clockedIn: false });
  await openDevice(page, salon);
  await openAdmin(page, 'Staff');
  await pressRow(page, 'Dana Reyes');

  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Yes, deactivate');
  await expect(getText(page, /^Inactive$/)).toBeVisible();
  await pressButton(page, 'Reactivate');
  await expect(getText(page, 'Not clocked in')).toBeVisible();
});

test('a deleted staff member leaves the list', async ({ page, salon }) => {
  await salon.addStaff({ clockedIn: false });
  await openDevice(page, salon);
  await openAdmin(page, 'Staff');
  await pressRow(page, 'Dana Reyes');

  await deleteRecord(page, 'Delete staff member');

  await expect(getText(page, 'No staff yet')).toBeVisible();
});

test("a PIN reset refuses a colleague's PIN and accepts a free one", async ({ page, salon }) => {
  await salon.addStaff({ skillTags: ['grooming', 'bathing', 'nails'] });
  await salon.addStaff({ name: 'Lee Park', pin: '2222', clockedIn: false });
  await salon.addStaff({ name: 'Noor Haddad', pin: '3333', active: false, clockedIn: false });
  await salon.addStaff({ name: 'Wilhelmina Featherstonehaugh-Cholmondeley', pin: '4444', skillTags: [] });
  await openDevice(page, salon);
  await openAdmin(page, 'Staff');
  await expect(getButton(page, /^Dana Reyes/)).toContainText('In since');
  await checkScreen(page, 'admin-staff');
  await pressRow(page, 'Dana Reyes');
  await pressButton(page, 'Reset PIN');

  await getInput(page, 'New PIN').fill('2222');
  await pressButton(page, 'Save PIN');
  await expect(page.getByRole('alert').first()).toHaveText('Someone else has this PIN.');
  await checkScreen(page, 'admin-staff-pin-reset');
  await getInput(page, 'New PIN').fill('909090');
  await submitForm(page, 'Save PIN');

  const { data } = await identifyStaff({ client: salon.client, body: { pin: '909090' } });
  expect(data.staff.name).toBe('Dana Reyes');
});

test('regenerating a badge shows the new one and stops the old one', async ({ page, salon }) => {
  const { client } = salon;
  const { id, badgeToken } = await salon.addStaff();
  const qrCode = page.getByLabel('Badge QR code').locator('img');
  await openDevice(page, salon);
  await openAdmin(page, 'Staff');
  await pressRow(page, 'Dana Reyes');

  await pressButton(page, 'Regenerate badge');
  await submitForm(page, 'Yes, regenerate');

  const { data: newBadge } = await getStaffBadge({ client, path: { staff_id: id } });
  await expect(qrCode).toHaveAttribute('src', newBadge.imageUri);
  await expect(identifyStaff({ client, body: { badgeToken } })).rejects.toThrow('badge_not_recognized');
  await checkScreen(page, 'admin-staff-details');
});
