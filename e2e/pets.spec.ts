import { listPets } from '@/services/api/generated';

import {
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  openPetList,
  pickValue,
  pressButton,
  selectOption,
  test,
} from './support';

test("the breed sheet suggests the breeds of the pet's species", async ({ page, salon }) => {
  await salon.addOwner();
  await openPetList(page, salon);
  await pressButton(page, 'Add a pet');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await pressButton(page, /^Breed:/);

  await getInput(page, 'Search').fill('short');

  await expect(page.getByRole('button', { name: 'Domestic Shorthair' })).toBeVisible();
  await checkScreen(page, 'pet-breed');
});

test('a dog with no rabies date is listed with "Details missing"', async ({ page, salon }) => {
  await salon.addOwner();
  await openPetList(page, salon);
  await expect(getText(page, 'No pets yet')).toBeVisible();
  await checkScreen(page, 'pet-list-empty');
  await pressButton(page, 'Add a pet');
  await getInput(page, 'Name').fill('Biscuit');
  await selectOption(page, 'Breed', 'Beagle');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await pickValue(page, 'Birthday', '2022-03-04');
  await getInput(page, 'Weight').fill('24.5');
  await checkScreen(page, 'pet-add');

  await pressButton(page, 'Save Biscuit');

  await expect(getButton(page, /^Biscuit/)).toContainText('Details missing');
  await checkScreen(page, 'pet-list');
});

test('a removed pet leaves the list', async ({ page, salon }) => {
  const owner = await salon.addOwner();
  await owner.addPet();
  await openPetList(page, salon);
  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Remove Biscuit');
  await checkScreen(page, 'pet-remove');

  await pressButton(page, 'Yes, remove');

  await expect(getText(page, 'No pets yet')).toBeVisible();
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a birthday saved twice stays the same', async ({ page, salon }) => {
      const owner = await salon.addOwner();
      await owner.addPet();
      await openPetList(page, salon);
      await pressButton(page, /^Biscuit/);
      await pickValue(page, 'Birthday', '2020-03-01');
      await pressButton(page, 'Save Biscuit');
      await pressButton(page, /^Biscuit/);
      await expect(getButton(page, 'Birthday: Mar 1, 2020')).toBeVisible();
      await pressButton(page, 'Save Biscuit');
      await expect(getButton(page, /^Biscuit/)).toBeVisible();

      const { data: pets } = await listPets({ client: owner.client, path: { owner_id: owner.id } });
      expect(pets[0]?.birthDate).toBe('2020-03-01');
    });
  });
}
