import { randomUUID } from 'node:crypto';

import { checkScreen, expect, getButton, getText, pressButton, Salon, signIn, test } from './support';

test('bad credentials show an inline error', async ({ page }) => {
  await signIn(page, { email: 'nobody@example.com', password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText("That e-mail and password don't match.");
  await checkScreen(page, 'setup-sign-in-error');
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
