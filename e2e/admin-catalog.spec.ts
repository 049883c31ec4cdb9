import { createQuestion, listAdminPlans, listAdminServices } from '@/services/api/generated';

import {
  addAddOn,
  addRoom,
  addService,
  checkScreen,
  deleteRecord,
  expect,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  pressChip,
  pressRow,
  submitForm,
  test,
} from './support';

test('a room is added and edited', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Rooms');
  await expect(getText(page, 'No rooms yet')).toBeVisible();
  await checkScreen(page, 'admin-rooms-empty');

  await addRoom(page, { name: 'Garden' });
  await pressRow(page, 'Garden');
  await getInput(page, 'Capacity').fill('8');
  await pressButton(page, 'New room type');
  await getInput(page, 'Name').fill('Play Yard');
  await submitForm(page, 'Add');
  await checkScreen(page, 'admin-room-editor');
  await submitForm(page, 'Save room');
  await expect(getButton(page, /^Garden/)).toContainText('Play yard · 8 pets at a time');
});

test('a deleted room leaves the list', async ({ page, salon }) => {
  await salon.addRoom();
  await openDevice(page, salon);
  await openAdmin(page, 'Rooms');
  await pressRow(page, 'Table 1');

  await deleteRecord(page, 'Delete room');

  await expect(getText(page, 'No rooms yet')).toBeVisible();
});

test('deleting a booked room is refused with the reason', async ({ page, salon }) => {
  await salon.addRoom();
  await salon.addRoom({ name: 'Tub 1', roomType: 'tub' });
  await salon.addRoom({ name: 'Playroom', roomType: 'playroom', capacity: 12 });
  await salon.addRoom({ name: 'The quiet suite for senior dogs behind the laundry', roomType: 'kennel' });
  await salon.addStaff();
  const owner = await salon.addOwner();
  await salon.addAppointment((await owner.addPet()).id, (await salon.addService()).id);
  await openDevice(page, salon);
  await openAdmin(page, 'Rooms');
  await expect(getButton(page, /^Table 1/)).toBeVisible();
  await checkScreen(page, 'admin-rooms');

  await pressRow(page, 'Table 1');
  await deleteRecord(page, 'Delete room');

  await expect(page.getByRole('alert')).toContainText('Table 1 is booked for an appointment');
  await checkScreen(page, 'admin-delete-refused');
});

test('a service and its add-on are added and edited', async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Services');
  await expect(getText(page, 'No services yet')).toBeVisible();
  await checkScreen(page, 'admin-services-empty');

  await addService(page);
  await addAddOn(page);
  await pressRow(page, 'Full groom');
  await checkScreen(page, 'admin-service-unassignable');
  await pressButton(page, 'Edit service');
  await getInput(page, 'Price').fill('19.99');
  await checkScreen(page, 'admin-service-editor');
  await pressChip(page, 'Rabies vaccine', 'checkbox');
  await submitForm(page, 'Save service');
  await pressRow(page, 'Nail trim');
  await pressChip(page, 'No room needed');
  await checkScreen(page, 'admin-add-on-editor');
  await submitForm(page, 'Save add-on');
  expect((await listAdminServices({ client: salon.client })).data).toMatchObject([
    {
      price: '19.99',
      durationMin: 60,
      requiredPetFields: ['rabiesExpiry'],
      addOns: [{ price: '15.00', skillTag: 'grooming', roomType: null }],
    },
  ]);
});

test('a deleted add-on leaves its service', async ({ page, salon }) => {
  await salon.addAddOn((await salon.addService()).id);
  await openDevice(page, salon);
  await openAdmin(page, 'Services');
  await pressRow(page, 'Full groom');
  await pressRow(page, 'Nail trim');

  await deleteRecord(page, 'Delete add-on');

  await expect(getText(page, 'No add-ons yet')).toBeVisible();
});

test('a deleted service leaves the list', async ({ page, salon }) => {
  await salon.addService();
  await openDevice(page, salon);
  await openAdmin(page, 'Services');
  await pressRow(page, 'Full groom');

  await pressButton(page, 'Edit service');
  await deleteRecord(page, 'Delete service');

  await expect(getText(page, 'No services yet')).toBeVisible();
});

test('services and add-ons that nobody can serve say so', async ({ page, salon }) => {
  await salon.addRoom();
  await salon.addRoom({ name: 'Playroom', roomType: 'playroom' });
  await salon.addStaff();
  const service = await salon.addService({ requiredPetFields: ['rabiesExpiry', 'weightKg'] });
  await salon.addAddOn(service.id);
  await salon.addAddOn(service.id, { name: 'Teeth brushing', skillTag: 'dental', roomType: null });
  await salon.addService({ name: 'Bath & brush', price: '44.50', durationMin: 45, roomType: 'tub' });
  await salon.addService({
    name: 'Daycare',
    price: '38',
    durationMin: 480,
    roomType: 'playroom',
    skillTag: null,
  });
  await salon.addService({ name: 'Show-ring hand stripping and finishing for wire-coated terriers' });
  await openDevice(page, salon);
  await openAdmin(page, 'Services');

  await expect(getButton(page, /^Bath & brush/)).toContainText('There is no room of the type “tub”.');
  await expect(getButton(page, /^Full groom/)).toContainText("1 add-on can't be booked");
  await checkScreen(page, 'admin-services');
  await pressRow(page, 'Full groom');
  await expect(getButton(page, /^Teeth/)).toContainText('No active staff member has the skill “dental”.');
  await checkScreen(page, 'admin-service-details');
});

test('a plan and its question are added and edited', async ({ page, salon }) => {
  const service = await salon.addService({ name: 'Daycare' });
  await salon.addService();
  await openDevice(page, salon);
  await openAdmin(page, 'Memberships');
  await expect(getText(page, 'No plans yet')).toBeVisible();
  await checkScreen(page, 'admin-plans-empty');

  await pressButton(page, 'Add plan');
  await getInput(page, 'Name').fill('Daycare Club');
  await getInput(page, 'Price per pet').fill('249');
  await pressChip(page, 'Daycare', 'checkbox');
  await checkScreen(page, 'admin-plan-editor');
  await submitForm(page, 'Save plan');
  await pressButton(page, 'Add question');
  await getInput(page, 'Question').fill('How is their energy today?');
  await pressChip(page, 'Choice');
  await getInput(page, 'Choice 1').fill('Calm');
  await getInput(page, 'Choice 2').fill('Playful');
  await checkScreen(page, 'admin-question-editor');
  await submitForm(page, 'Save question');
  await pressButton(page, 'Edit plan');
  await getInput(page, 'Lasts for').fill('90');
  await submitForm(page, 'Save plan');
  expect((await listAdminPlans({ client: salon.client })).data).toMatchObject([
    {
      price: '249.00',
      periodDays: 90,
      coveredServiceIds: [service.id],
      questions: [{ kind: 'choice', options: ['Calm', 'Playful'], required: true }],
    },
  ]);
});

test('a deleted question leaves its plan', async ({ page, salon }) => {
  const { id: planId } = await salon.addPlan();
  await createQuestion({ client: salon.client, body: { planId, prompt: 'Any medication?', kind: 'text' } });
  await openDevice(page, salon);
  await openAdmin(page, 'Memberships');
  await pressRow(page, 'Daycare Club');
  await pressRow(page, 'Any medication');

  await deleteRecord(page, 'Delete question');

  await expect(getText(page, 'No questions yet')).toBeVisible();
});

test('a deleted plan leaves the list', async ({ page, salon }) => {
  await salon.addPlan();
  await openDevice(page, salon);
  await openAdmin(page, 'Memberships');
  await pressRow(page, 'Daycare Club');

  await pressButton(page, 'Edit plan');
  await deleteRecord(page, 'Delete plan');

  await expect(getText(page, 'No plans yet')).toBeVisible();
});

test('moving a question saves the new order', async ({ page, salon }) => {
  const { client } = salon;
  const service = await salon.addService({ name: 'Daycare' });
  const { id: planId } = await salon.addPlan({ coveredServiceIds: [service.id] });
  await salon.addPlan({ name: 'Bath Club', price: '59' });
  await createQuestion({
    client,
    body: { planId, prompt: 'Has your pet eaten?', kind: 'yesno', required: true },
  });
  await createQuestion({ client, body: { planId, prompt: 'Any medication?', kind: 'text' } });
  await openDevice(page, salon);
  await openAdmin(page, 'Memberships');
  await expect(getButton(page, /^Daycare Club/)).toBeVisible();
  await checkScreen(page, 'admin-plans');
  await pressRow(page, 'Daycare Club');

  await pressButton(page, 'Move up: Any medication?');

  await expect(getButton(page, 'Move down: Any medication?')).toBeEnabled();
  expect((await listAdminPlans({ client })).data[0]?.questions).toMatchObject([
    { prompt: 'Any medication?' },
    { prompt: 'Has your pet eaten?' },
  ]);
  await checkScreen(page, 'admin-plan-details');
});
