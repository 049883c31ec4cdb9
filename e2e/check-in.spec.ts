import { cancelAppointment, updatePet } from '@/services/api/generated';

import {
  addMemberships,
  CHECKED_IN_TITLE,
  checkScreen,
  chooseAnswer,
  expect,
  getButton,
  getInput,
  getText,
  HEALTH_QUESTION,
  listAppointments,
  listOpenVisits,
  openDevice,
  pickValue,
  pressButton,
  readOwnerQrToken,
  scanQrCode,
  setUpGrooming,
  startOwnerFlow,
  startTapCount,
  test,
} from './support';

test('an appointment that starts in 20 minutes is checked in within four taps', async ({ page, salon }) => {
  const { owner, pet, service } = await setUpGrooming(salon);
  await salon.addAppointment(pet.id, service.id, 20);
  await openDevice(page, salon);
  const getTapCount = await startTapCount(page);

  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'Continue with Biscuit');
  await pressButton(page, 'Check in');

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  expect(await listAppointments(owner)).toMatchObject([{ status: 'checked_in' }]);
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('a scanned pass checks an appointment in within four taps', async ({ page, salon }) => {
  const { owner, pet, service } = await setUpGrooming(salon);
  await salon.addAppointment(pet.id, service.id);
  await openDevice(page, salon);
  const getTapCount = await startTapCount(page);

  await pressButton(page, 'Check in');
  await pressButton(page, 'Scan my pass');
  await expect(getInput(page, 'QR code text')).toBeVisible();
  await checkScreen(page, 'pass-scan');
  await scanQrCode(page, readOwnerQrToken(owner));
  await pressButton(page, 'Continue with Biscuit');
  await pressButton(page, 'Check in');

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('a member is checked in only once the required question is answered', async ({ page, salon }) => {
  const owner = await salon.addOwner();
  await addMemberships(salon, owner, [(await owner.addPet()).id]);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'Continue with Biscuit');
  await pressButton(page, 'Check in');
  await expect(getText(page, 'Please answer 1 more question.')).toBeVisible();
  expect(await listOpenVisits(owner)).toEqual([]);
  await checkScreen(page, 'check-in-questions-required');

  await chooseAnswer(page, HEALTH_QUESTION, 'No');
  await pressButton(page, 'Check in');

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  expect(await listOpenVisits(owner)).toMatchObject([
    { status: 'open', answers: [{ prompt: HEALTH_QUESTION, value: false }] },
  ]);
});

test('a household passes the gate, answers once and checks in together', async ({ page, salon }) => {
  const { owner, pet, service } = await setUpGrooming(salon);
  const miso = await owner.addPet({ name: 'Miso', species: 'cat' });
  const pepper = await owner.addPet({ name: 'Pepper' });
  const clover = await owner.addPet({ name: 'Clover', species: 'other' });
  await addMemberships(salon, owner, [miso.id, pepper.id], { requiredPetFields: ['rabiesExpiry'] });
  await updatePet({ client: owner.client, path: { pet_id: miso.id }, body: { rabiesExpiry: '2020-01-01' } });
  await salon.addAppointment(pet.id, service.id);
  await salon.addAppointment(clover.id, service.id, 240);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await expect(getText(page, /Check-in opens at/)).toBeVisible();
  await checkScreen(page, 'check-in');

  await pressButton(page, 'Continue with 3 pets');
  await pickValue(page, 'Rabies vaccine expires', '2099-01-01');
  await pressButton(page, 'Save and continue');
  await chooseAnswer(page, HEALTH_QUESTION, 'No');
  await chooseAnswer(page, 'Lunch', 'Own food');
  await getInput(page, 'Who is picking up? (optional)').fill('Jo');
  await page.getByRole('checkbox', { name: 'Same answers for all' }).click();
  await checkScreen(page, 'check-in-questions');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Check in');

  await expect(getText(page, CHECKED_IN_TITLE)).toBeVisible();
  await checkScreen(page, 'check-in-confirmation');
  const visits = await listOpenVisits(owner);
  const answers = visits.map((visit) => [visit.pet.name, visit.answers.map(({ value }) => value)]);
  expect(Object.fromEntries(answers)).toEqual({
    Biscuit: [],
    Miso: [false, 'Own food', 'Jo'],
    Pepper: [false, 'Own food', 'Jo'],
  });
});

test('Back skips a finished gate', async ({ page, salon }) => {
  const { pet, service } = await setUpGrooming(salon, { requiredPetFields: ['fixed'] });
  await salon.addAppointment(pet.id, service.id);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'Continue with Biscuit');
  await chooseAnswer(page, 'Spayed or neutered', 'Yes');
  await pressButton(page, 'Save and continue');
  await expect(getText(page, 'Any extras for Biscuit?')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('checkbox', { name: /Biscuit.*Complete/ })).toBeChecked();
});

test('one refused pet leaves the other checked in', async ({ page, salon }) => {
  const { owner, pet, service } = await setUpGrooming(salon);
  const otherPet = await owner.addPet({ name: 'Sir Reginald Fluffington the Third' });
  await salon.addRoom({ name: 'The big sunny play yard', roomType: 'yard' });
  const daycare = await salon.addService({ name: 'Half-day daycare', roomType: 'yard', skillTag: null });
  const groom = await salon.addAppointment(pet.id, service.id);
  await salon.addAppointment(otherPet.id, daycare.id);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'Continue with 2 pets');
  await cancelAppointment({ client: salon.client, path: { appointment_id: groom.id } });

  await pressButton(page, 'Check in');

  await expect(page.getByRole('alert')).toContainText(/Biscuit isn't checked in.*was cancelled/);
  expect(await listOpenVisits(owner)).toMatchObject([{ petId: otherPet.id }]);
  await checkScreen(page, 'check-in-partial');
});

test('with nothing booked, the owner is offered a walk-in', async ({ page, salon }) => {
  await setUpGrooming(salon);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await expect(getText(page, /The next opening is at/)).toBeVisible();
  await checkScreen(page, 'check-in-empty');

  await pressButton(page, 'Start a walk-in');

  await expect(getButton(page, /^Full groom/)).toBeVisible();
});
