import { updateLocationSettings } from '@/services/api/generated';

import {
  API_URL,
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  longPressLogo,
  OFFLINE_BANNER,
  openAdmin,
  openDevice,
  OWNER_PHONE,
  pressButton,
  pressDigits,
  Salon,
  test,
} from './support';

test('Home shows the location and six tiles', async ({ page, salon }) => {
  await salon.addPlan({ price: '59.00' });
  await openDevice(page, salon);

  await expect(page.getByRole('heading', { name: 'Maple Street Grooming' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(6);
  await checkScreen(page, 'home');
});

test('Home keeps its tiles reachable under a very long salon name', async ({ page }) => {
  const name = 'The Extraordinarily Pampered Paws Grooming Parlor and Daycare of Upper Montclair';
  await openDevice(page, await Salon.create({ name }));
  await expect(getText(page, name)).toBeVisible();
  await checkScreen(page, 'home-long-name');

  await pressButton(page, 'Buy membership');

  await expect(getButton(page, 'Find me')).toBeVisible();
});

test('an unreachable server shows the banner and dims the owner tiles until it returns', async ({
  page,
  salon,
}) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openDevice(page, salon);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getButton(page, 'Check in')).toBeDisabled();
  await checkScreen(page, 'home-offline');

  await page.unrouteAll();

  await expect(getButton(page, 'Check in')).toBeEnabled();
});

test('a call that takes over 10 seconds offers Retry', async ({ page, salon }) => {
  await salon.addOwner();
  await page.route(`${API_URL}/owners?*`, () => {}, { times: 1 });
  await openDevice(page, salon);
  await pressButton(page, 'Check in');
  await pressDigits(page, OWNER_PHONE);
  await pressButton(page, 'Find me');
  await checkScreen(page, 'lookup-submitting');
  await expect(getText(page, 'This is taking longer than it should.')).toBeVisible();
  await checkScreen(page, 'lookup-timeout');

  await pressButton(page, 'Retry');

  await expect(getText(page, 'Sa*** K.')).toBeVisible();
});

test('the idle timeout warns, then returns Home and wipes the form', async ({ page, salon }) => {
  await updateLocationSettings({ client: salon.client, body: { idleTimeoutSec: 20 } });
  await openDevice(page, salon);
  await pressButton(page, "I'm new");
  await getInput(page, 'First name').fill('Sam');
  await expect(getText(page, 'Still there?')).toBeVisible();
  await checkScreen(page, 'idle-warning');

  await pressButton(page, "I'm new");

  await expect(getInput(page, 'First name')).toHaveValue('');
});

test('a long press on the logo and the admin PIN open Admin', async ({ page, salon }) => {
  await openDevice(page, salon);

  await openAdmin(page);

  await expect(getButton(page, 'Back to kiosk')).toBeVisible();
  await checkScreen(page, 'admin-menu', { maxWidth: 820 });
});

test('a wrong admin PIN shows the tries left', async ({ page, salon }) => {
  await openDevice(page, salon);
  await longPressLogo(page);
  await pressDigits(page, '0000');

  await pressButton(page, 'Open Admin');

  await expect(page.getByRole('alert')).toHaveText("That PIN didn't match. 4 tries left.");
  await checkScreen(page, 'admin-unlock');
});
