import type { Page, Route } from '@playwright/test';

import {
  API_URL,
  checkScreen,
  expect,
  getButton,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  startOwnerFlow,
  test,
} from './support';

const OWNER_TILES = ['Check in', 'Check out', 'Walk-in', 'Buy membership'];
const ADMIN_SECTIONS = [
  'Today',
  'Appointments',
  'Owners',
  'Payments',
  'Timesheet',
  'Staff',
  'Services',
  'Memberships',
  'Rooms',
  'Settings',
];

/** Holds every request for a screen's data until the returned function is called, then fails it. */
async function holdDataRequests(page: Page) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const isDataUrl = ({ origin, pathname }: URL) =>
    origin === API_URL && !['/health', '/location', '/owners'].includes(pathname);
  await page.route(isDataUrl, async (route: Route) => {
    if (route.request().method() !== 'GET') return route.continue();
    await failure;
    return route.fulfill({ status: 500 });
  });
  return failRequests;
}

async function expectRecoveryByRetry(page: Page, screenName: string, failRequests: () => void) {
  const name = screenName.toLowerCase().replaceAll(' ', '-');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await checkScreen(page, `loading-${name}`);
  failRequests();
  await expect(getText(page, "That didn't load")).toBeVisible();
  await checkScreen(page, `error-${name}`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await pressButton(page, 'Retry');

  await expect(page.getByRole('progressbar', { name: 'Loading' }).or(getButton(page, 'Retry'))).toHaveCount(
    0,
  );
}

for (const tile of OWNER_TILES) {
  test(`${tile} recovers from a failed load by Retry`, async ({ page, salon }) => {
    await (await salon.addOwner()).addPet();
    await openDevice(page, salon);
    const failRequests = await holdDataRequests(page);
    await startOwnerFlow(page, tile);

    await expectRecoveryByRetry(page, tile, failRequests);
  });
}

for (const section of ADMIN_SECTIONS) {
  test(`Admin's ${section} recovers from a failed load by Retry`, async ({ page, salon }) => {
    await openDevice(page, salon);
    const failRequests = await holdDataRequests(page);
    await openAdmin(page, section);

    await expectRecoveryByRetry(page, `admin ${section}`, failRequests);
  });
}

test('a response that cannot be rendered leads back to Home', async ({ page, salon }) => {
  await salon.addOwner();
  await page.route('**/checkin-options', (route) => route.fulfill({ json: [{}] }));
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await expect(getText(page, 'Sorry, something went wrong')).toBeVisible();
  await checkScreen(page, 'render-error');

  await pressButton(page, 'Back to the start');

  await expect(getButton(page, 'Check in')).toBeVisible();
});
