import type { Page } from '@playwright/test';

import {
  checkScreen,
  denyCamera,
  expect,
  getButton,
  getText,
  openAdmin,
  openPetList,
  pressButton,
  type Salon,
  test,
} from './support';

async function openPetEditor(page: Page, salon: Salon) {
  await (await salon.addOwner()).addPet();
  await openPetList(page, salon);
  await pressButton(page, /^Biscuit/);
}

test('staff see the certificate that an owner photographed and mark the dates verified', async ({
  page,
  salon,
}) => {
  await openPetEditor(page, salon);
  await pressButton(page, 'Add Vaccine certificate');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await checkScreen(page, 'photo-camera');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await expect(getButton(page, 'Vaccine certificate')).toBeVisible();
  await checkScreen(page, 'pet-edit');
  await pressButton(page, 'Start over');

  await openAdmin(page, 'Owners');
  await pressButton(page, /^Sam Keller/);
  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Vaccine certificate');
  await expect(page.getByRole('img', { name: 'Vaccine certificate' })).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await checkScreen(page, 'photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark dates verified');

  await expect(getText(page, /^Verified /)).toBeVisible();
  await checkScreen(page, 'admin-pet');
});

test('with the camera denied, the photo can be skipped', async ({ page, salon }) => {
  await denyCamera(page);
  await openPetEditor(page, salon);
  await pressButton(page, 'Add Pet photo');
  await expect(getText(page, 'The camera is turned off')).toBeVisible();
  await checkScreen(page, 'photo-camera-denied');

  await pressButton(page, 'Skip the photo');

  await expect(getButton(page, 'Save Biscuit')).toBeVisible();
});
