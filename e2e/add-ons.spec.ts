import type { Page } from '@playwright/test';

import { assignAddOn, checkInAppointment } from '@/services/api/generated';

import {
  checkScreen,
  expect,
  getText,
  listAppointments,
  openDevice,
  pressButton,
  setUpGrooming,
  startOwnerFlow,
  test,
} from './support';

function getAddOn(page: Page, name: string) {
  return page.getByRole('checkbox', { name });
}

test('a nail trim shows its groomer and room, and raises the total', async ({ page, salon }) => {
  const { pet, service } = await setUpGrooming(salon);
  await salon.addAddOn(service.id, {
    name: 'Teeth brushing',
    price: '10.00',
    durationMin: 10,
    roomType: null,
  });
  await salon.addAddOn(service.id, { name: 'Paw massage', price: '25.00', skillTag: 'massage' });
  await salon.addAppointment(pet.id, service.id);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'Continue with Biscuit');

  await getAddOn(page, 'Nail trim').click();

  await expect(getAddOn(page, 'Nail trim')).toContainText(/Dana.*Table 1/);
  await expect(getText(page, '$90.00')).toBeVisible();
  await checkScreen(page, 'add-ons');
});

test('with no groomer clocked in, a nail trim has no availability and is not saved', async ({
  page,
  salon,
}) => {
  const { owner, pet, service } = await setUpGrooming(salon, { clockedIn: false });
  await salon.addAppointment(pet.id, service.id);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'Continue with Biscuit');

  await getText(page, 'Nail trim').click();
  await expect(getText(page, 'No availability')).toBeVisible();
  await pressButton(page, 'Check in');

  await expect(getText(page, "You're all checked in!")).toBeVisible();
  expect(await listAppointments(owner)).toMatchObject([{ addOns: [] }]);
});

test('an add-on is exchanged for another after check-in', async ({ page, salon }) => {
  const { owner, pet, service } = await setUpGrooming(salon);
  const facial = await salon.addAddOn(service.id, { name: 'Blueberry facial', price: '12.00' });
  const { id: appointmentId } = await salon.addAppointment(pet.id, service.id);
  await assignAddOn({ client: owner.client, body: { appointmentId, addOnId: facial.id } });
  await checkInAppointment({ client: owner.client, path: { appointment_id: appointmentId } });
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await expect(getText(page, 'Blueberry facial')).toBeVisible();
  await checkScreen(page, 'check-in-already-here');

  await pressButton(page, 'Change add-ons for Biscuit');
  await getAddOn(page, 'Blueberry facial').click();
  await getAddOn(page, 'Nail trim').click();

  await expect(getText(page, '$90.00')).toBeVisible();
  expect(await listAppointments(owner)).toMatchObject([{ addOns: [{ name: 'Nail trim' }] }]);
});
