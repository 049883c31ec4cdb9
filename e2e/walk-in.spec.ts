import { bookWalkIn, getWalkInSlot } from '@/services/api/generated';

import {
  addMemberships,
  CHECKED_IN_TITLE,
  checkScreen,
  chooseAnswer,
  expect,
  getButton,
  getText,
  HEALTH_QUESTION,
  listAppointments,
  listOpenVisits,
  openDevice,
  pressButton,
  setUpGrooming,
  startOwnerFlow,
  startTapCount,
  test,
} from './support';

const CONFIRM_LABEL = /^Check in for/;
const QUARTER_HOUR_MS = 15 * 60_000;

test('a walk-in is checked in for the next quarter hour within four taps', async ({ page, salon }) => {
  const { owner } = await setUpGrooming(salon);
  await salon.addService({ name: 'Bath and brush', durationMin: 45, price: '45.00' });
  await salon.addService({ name: 'Puppy class', price: '30.00', skillTag: 'training' });
  await openDevice(page, salon);
  const getTapCount = await startTapCount(page);
  const nextQuarterHour = Math.ceil(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;

  await startOwnerFlow(page, 'Walk-in');
  await expect(getButton(page, /^Full groom/)).toBeVisible();
  await checkScreen(page, 'walk-in-services');
  await pressButton(page, /^Full groom/);
  await pressButton(page, CONFIRM_LABEL);

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  const [appointment] = await listAppointments(owner);
  expect(appointment).toMatchObject({ source: 'walkin', status: 'checked_in' });
  expect(Date.parse(appointment!.start)).toBeGreaterThanOrEqual(nextQuarterHour);
  expect(await getTapCount()).toBeLessThanOrEqual(4);
  await checkScreen(page, 'walk-in-confirmation');
});

test("a covered walk-in passes the gate and stores the plan's answers", async ({ page, salon }) => {
  const { owner, pet, service } = await setUpGrooming(salon, { requiredPetFields: ['fixed'] });
  await addMemberships(salon, owner, [pet.id], { name: 'Groom Club', coveredServiceIds: [service.id] });
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Walk-in');

  await pressButton(page, /^Full groom.*Included/);
  await chooseAnswer(page, 'Spayed or neutered', 'Yes');
  await pressButton(page, 'Save and continue');
  await chooseAnswer(page, HEALTH_QUESTION, 'No');
  await pressButton(page, 'Continue');
  await expect(getText(page, '$0.00')).toBeVisible();
  await pressButton(page, CONFIRM_LABEL);

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  expect(await listOpenVisits(owner)).toMatchObject([
    { planName: 'Groom Club', answers: [{ value: false }] },
  ]);
});

test('a slot that another kiosk took is replaced by the next one', async ({ page, salon }) => {
  const { owner, service } = await setUpGrooming(salon);
  const { client, addPet } = await salon.addOwner({ phone: '2015550199' });
  const otherRequest = { petId: (await addPet()).id, serviceId: service.id };
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Walk-in');
  await pressButton(page, /^Full groom/);
  await expect(getButton(page, CONFIRM_LABEL)).toBeEnabled();
  const { data: takenSlot } = await getWalkInSlot({ client, query: otherRequest });
  await bookWalkIn({ client, body: { ...otherRequest, start: takenSlot.start } });

  await pressButton(page, CONFIRM_LABEL);
  await expect(getText(page, /That time is no longer free/)).toBeVisible();
  await checkScreen(page, 'walk-in-conflict');
  await pressButton(page, CONFIRM_LABEL);

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  const [appointment] = await listAppointments(owner);
  expect(Date.parse(appointment!.start)).toBe(Date.parse(takenSlot.end));
});

test('a second pet gets the same service and add-ons', async ({ page, salon }) => {
  const { owner } = await setUpGrooming(salon);
  await owner.addPet({ name: 'Miso', species: 'cat' });
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Walk-in');
  await expect(getButton(page, /^Miso/)).toBeVisible();
  await checkScreen(page, 'walk-in-pets');
  await pressButton(page, /^Biscuit/);
  await pressButton(page, /^Full groom/);
  await page.getByRole('checkbox', { name: 'Nail trim' }).click();
  await expect(getText(page, '$90.00')).toBeVisible();
  await checkScreen(page, 'walk-in-review');
  await pressButton(page, CONFIRM_LABEL);

  await pressButton(page, 'Same for another pet');
  await expect(getButton(page, /^Miso.*Starts at/)).toBeVisible();
  await checkScreen(page, 'walk-in-repeat');
  await pressButton(page, /^Miso/);
  await pressButton(page, CONFIRM_LABEL);

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  expect(await listAppointments(owner)).toMatchObject([
    { pet: { name: 'Biscuit' }, addOns: [{ name: 'Nail trim' }] },
    { pet: { name: 'Miso' }, addOns: [{ name: 'Nail trim' }] },
  ]);
});

test('with nobody clocked in, the walk-in says so and offers Call staff', async ({ page, salon }) => {
  await setUpGrooming(salon, { clockedIn: false });
  await openDevice(page, salon);

  await startOwnerFlow(page, 'Walk-in');

  await expect(getText(page, 'Nobody is clocked in')).toBeVisible();
  await expect(getButton(page, 'Call staff')).toBeVisible();
  await checkScreen(page, 'walk-in-no-staff');
});
