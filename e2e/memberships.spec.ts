import { createFreeMemberships, listOwnerMemberships } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

import {
  addDaycare,
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  listPayments,
  openDevice,
  payByNewCard,
  pickValue,
  pressButton,
  pressDigits,
  STAFF_PIN,
  startOwnerFlow,
  test,
} from './support';

test('a plan bought by card is active through the end of its period', async ({ page, salon }) => {
  const daycare = await addDaycare(salon);
  await salon.addPlan({ coveredServiceIds: [daycare.id] });
  await salon.addPlan({ name: 'Play Week', price: '99.00', periodDays: 7, coveredServiceIds: [daycare.id] });
  const owner = await salon.addOwner();
  await owner.addPet();
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Buy membership');
  await page.getByRole('radio', { name: 'Daycare Club' }).click();
  await checkScreen(page, 'membership-catalog');
  await pressButton(page, 'Choose pets');
  await pressButton(page, 'Continue with Biscuit');
  await expect(getButton(page, 'Pay $249.00 by card')).toBeVisible();
  await checkScreen(page, 'membership-payment');

  await payByNewCard(page, '$249.00');

  const endsOn = salon.getDate(30);
  await expect(getText(page, 'Welcome to the club!')).toBeVisible();
  await expect(getText(page, `Valid through ${formatDate(endsOn)}`)).toBeVisible();
  await checkScreen(page, 'membership-confirmation');
  const { data: memberships } = await listOwnerMemberships({
    client: owner.client,
    path: { owner_id: owner.id },
  });
  expect(memberships).toMatchObject([{ status: 'active', endsOn }]);
  expect(await listPayments(salon, 'membership')).toMatchObject([{ status: 'succeeded', amount: '249.00' }]);
});

test('a plan paid in cash at the desk becomes active', async ({ page, salon }) => {
  await salon.addPlan();
  await salon.addStaff();
  const owner = await salon.addOwner();
  await owner.addPet();
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Buy membership');
  await pressButton(page, 'Choose pets');
  await pressButton(page, 'Continue with Biscuit');
  await page.getByRole('radio', { name: 'Pay at the desk' }).click();
  await pressButton(page, 'Pay $249.00 at the desk');
  await pressButton(page, 'Cash');
  await pressDigits(page, STAFF_PIN);

  await pressButton(page, 'Confirm $249.00 received');

  await expect(getText(page, 'Welcome to the club!')).toBeVisible();
  await checkScreen(page, 'membership-paid-at-desk');
  const { data: memberships } = await listOwnerMemberships({
    client: owner.client,
    path: { owner_id: owner.id },
  });
  expect(memberships).toMatchObject([{ status: 'active' }]);
  expect(await listPayments(salon, 'membership')).toMatchObject([{ method: 'cash', amount: '249.00' }]);
});

test('the gate blocks a purchase until a future rabies date is entered, and Back skips it', async ({
  page,
  salon,
}) => {
  await salon.addPlan({ requiredPetFields: ['rabiesExpiry'] });
  const owner = await salon.addOwner();
  await owner.addPet({ rabiesExpiry: null });
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Buy membership');
  await pressButton(page, 'Choose pets');
  await pressButton(page, 'Continue with Biscuit');
  await expect(getButton(page, 'Save and continue')).toBeDisabled();
  await pickValue(page, 'Rabies vaccine expires', salon.getDate(-1));
  await expect(getButton(page, 'Save and continue')).toBeDisabled();
  await checkScreen(page, 'missing-details-gate');

  await pickValue(page, 'Rabies vaccine expires', salon.getDate(365));
  await pressButton(page, 'Save and continue');

  await expect(getText(page, 'Daycare Club for Biscuit')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, "Who's joining Daycare Club?")).toBeVisible();
});

test('a pet added on the way joins a free plan that another pet already has', async ({ page, salon }) => {
  const plan = await salon.addPlan({ name: 'Puppy Socialization and Playtime Trial', price: '0' });
  const owner = await salon.addOwner();
  const member = await owner.addPet({ name: 'Sir Reginald Fluffington the Third' });
  await createFreeMemberships({ client: owner.client, body: { planId: plan.id, petIds: [member.id] } });
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Buy membership');
  await pressButton(page, 'Choose pets');
  await pressButton(page, 'Add another pet');
  await getInput(page, 'Name').fill('Pepper');
  await pressButton(page, 'Save Pepper');
  await expect(page.getByRole('checkbox', { name: 'Pepper' })).toBeChecked();
  await checkScreen(page, 'membership-pets');

  await pressButton(page, 'Start membership');

  await expect(getText(page, `Pepper · ${plan.name}`)).toBeVisible();
});
