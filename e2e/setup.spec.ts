import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  ADMINISTRATOR,
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  pressButton,
  Salon,
  selectOption,
  test,
} from './support';

async function signIn(page: Page, { email, password } = ADMINISTRATOR) {
  await page.goto('/');
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

test('bad credentials show an inline error', async ({ page }) => {
  await signIn(page, { email: 'nobody@example.com', password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText("That e-mail and password don't match.");
  await checkScreen(page, 'setup-sign-in-error');
});

test('a manager adds a location and binds the device to it', async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Add a location');
  await getInput(page, 'Salon name').fill('Harbor Hounds');
  await selectOption(page, 'Country', 'Canada');
  await selectOption(page, 'Time zone', 'Halifax');
  await selectOption(page, 'Currency', 'CAD');
  await getInput(page, 'Admin PIN').fill('1357');
  await checkScreen(page, 'setup-add-location');
  await pressButton(page, 'Add location');
  await expect(getText(page, 'How will you use this device?')).toBeVisible();
  await checkScreen(page, 'setup-name-device');
  await pressButton(page, 'Finish setup');

  await expect(page.getByRole('heading', { name: 'Harbor Hounds' })).toBeVisible();
});

test('the binding survives a restart', async ({ page }) => {
  const { location } = await Salon.create({ name: `Salon ${randomUUID().slice(0, 4)}` });
  await signIn(page);
  await expect(getText(page, location.name)).toBeVisible();
  await checkScreen(page, 'setup-choose-location');
  await pressButton(page, new RegExp(location.name));
  await pressButton(page, 'Finish setup');
  await expect(getButton(page, 'Check in')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: location.name })).toBeVisible();
});
