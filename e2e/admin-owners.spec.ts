import type { Page } from '@playwright/test';

import {
  checkInMembership,
  createFreeMemberships,
  createQuestion,
  verifyOwner,
} from '@/services/api/generated';

import {
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  readMail,
  type Salon,
  test,
} from './support';

async function openOwnerDetails(page: Page, salon: Salon) {
  await openDevice(page, salon);
  await openAdmin(page, 'Owners');
  await pressButton(page, /^Sam Keller/);
}

async function addMember(salon: Salon) {
  const owner = await salon.addOwner();
  const pet = await owner.addPet({ name: 'Miso', species: 'cat', breed: 'Domestic Shorthair' });
  const plan = await salon.addPlan({ price: '0' });
  const { data } = await createFreeMemberships({
    client: owner.client,
    body: { planId: plan.id, petIds: [pet.id] },
  });
  return { owner, plan, membership: data[0]! };
}

test("an owner is found by their pet's name", async ({ page, salon }) => {
  await (await salon.addOwner()).addPet();
  const priya = await salon.addOwner({ firstName: 'Priya', lastName: 'Nair', phone: '2015550161' });
  await priya.addPet({ name: 'Waffles' });
  await priya.addPet({ name: 'Olive', species: 'cat' });
  await openDevice(page, salon);
  await openAdmin(page, 'Owners');
  await expect(getButton(page, /^Sam Keller/)).toBeVisible();
  await checkScreen(page, 'admin-owners');

  await getInput(page, 'Search owners').fill('waff');

  await expect(getButton(page, /^Sam Keller/)).toBeHidden();
  await expect(getButton(page, /^Priya Nair/)).toBeVisible();
});

test('staff add an owner with only a name and a phone number', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Owners');
  await expect(getText(page, 'No owners yet')).toBeVisible();
  await checkScreen(page, 'admin-owners-empty');
  await pressButton(page, 'Add owner');
  await getInput(page, 'First name').fill('Lee');
  await getInput(page, 'Last name').fill('Tan');
  await getInput(page, 'Phone').fill('201 555 0177');
  await checkScreen(page, 'admin-owner-form');

  await pressButton(page, 'Save owner');

  await expect(page.getByRole('heading', { name: 'Lee Tan' })).toBeVisible();
});

test("staff change an owner's phone number", async ({ page, salon }) => {
  await salon.addOwner();
  await openOwnerDetails(page, salon);
  await pressButton(page, 'Edit contact details');
  await getInput(page, 'Phone').fill('2015550199');

  await pressButton(page, 'Save owner');

  await expect(getText(page, '(201) 555-0199')).toBeVisible();
});

test("an owner's visits show their answers", async ({ page, salon }) => {
  const { owner, plan, membership } = await addMember(salon);
  const { data: question } = await createQuestion({
    client: salon.client,
    body: { planId: plan.id, prompt: 'Any medication?', kind: 'text' },
  });
  const answers = [{ questionId: question.id, value: 'One tablet at noon' }];
  await checkInMembership({ client: owner.client, body: { membershipId: membership.id, answers } });

  await openOwnerDetails(page, salon);

  await expect(getText(page, 'One tablet at noon')).toBeVisible();
  await checkScreen(page, 'admin-owner-details');
});

test('a manager cancels a membership with a reason', async ({ page, salon }) => {
  await addMember(salon);
  await openOwnerDetails(page, salon);
  await pressButton(page, 'Cancel membership');
  await getInput(page, 'Reason').fill('Moving away');
  await checkScreen(page, 'admin-membership-cancellation');

  await pressButton(page, 'Yes, cancel it');

  await expect(getText(page, /^Cancelled$/)).toBeVisible();
});

test('staff clear a lockout', async ({ page, salon }) => {
  const owner = await salon.addOwner();
  const sendLastFour = (lastFour: string) =>
    verifyOwner({
      client: salon.client,
      path: { owner_id: owner.id },
      body: { lastFour },
      throwOnError: false,
    });
  for (const lastFour of ['1111', '2222', '3333']) await sendLastFour(lastFour);
  await openOwnerDetails(page, salon);

  await pressButton(page, 'Unlock');

  await expect(getButton(page, 'Unlock')).toBeHidden();
  expect((await sendLastFour('0123')).status).toBe(200);
});

test('a replaced pass is mailed to the owner', async ({ page, salon }) => {
  const owner = await salon.addOwner();
  await openOwnerDetails(page, salon);
  await pressButton(page, 'Show pass');
  await expect(page.getByRole('img', { name: "The pass's QR code" })).toBeAttached();
  await checkScreen(page, 'admin-owner-pass');
  await pressButton(page, 'Replace this pass');

  await pressButton(page, 'Yes, replace it');

  await expect.poll(() => readMail(owner.email)).toMatch(/Subject: .*new pass/i);
});
