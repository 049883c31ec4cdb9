import { markVisitReady } from '@/services/api/generated';

import {
  addCoveredVisit,
  addGroomingVisit,
  addSavedCard,
  CARD_PIN,
  checkScreen,
  expect,
  getText,
  listOpenVisits,
  listPayments,
  openDevice,
  pressButton,
  pressDigits,
  startOwnerFlow,
  startTapCount,
  test,
} from './support';

test('a household checks out by saved card in 4 taps, and pays only what is not covered', async ({
  page,
  salon,
}) => {
  const { owner, pet, visit } = await addGroomingVisit(salon);
  await addCoveredVisit(salon, owner);
  await addSavedCard(salon, owner, pet.id);
  await markVisitReady({ client: salon.client, path: { visit_id: visit.id } });
  await openDevice(page, salon);
  const getTapCount = await startTapCount(page);

  await startOwnerFlow(page, 'Check out');
  await expect(page.getByRole('checkbox', { name: 'Biscuit' })).toContainText('Ready');
  await checkScreen(page, 'check-out');
  await pressButton(page, 'Continue to payment');
  await pressButton(page, 'Pay $75.00');
  await checkScreen(page, 'payment-card-pin');
  await pressDigits(page, CARD_PIN);

  await expect(getText(page, 'See you next time, Biscuit and Miso.')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);
  expect(await listOpenVisits(owner)).toEqual([]);
});

test('a fully covered Visit closes with no payment screen', async ({ page, salon }) => {
  const owner = await salon.addOwner();
  await addCoveredVisit(salon, owner);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check out');
  await expect(page.getByRole('checkbox', { name: 'Miso' })).toContainText('Covered by Daycare Club−$38.00');

  await pressButton(page, 'Check out now');

  await expect(getText(page, "You're all checked out!")).toBeVisible();
  await checkScreen(page, 'check-out-free');
  expect(await listOpenVisits(owner)).toEqual([]);
  expect(await listPayments(salon, 'checkout')).toEqual([]);
});

test('a pet who is left out stays checked in', async ({ page, salon }) => {
  const { owner, visit } = await addGroomingVisit(salon);
  await addCoveredVisit(salon, owner);
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check out');
  await page.getByRole('checkbox', { name: 'Biscuit' }).click();
  await expect(getText(page, '$0.00')).toBeVisible();
  await checkScreen(page, 'check-out-not-ready');

  await pressButton(page, 'Check out now');

  await expect(getText(page, 'See you next time, Miso.')).toBeVisible();
  expect(await listOpenVisits(owner)).toMatchObject([{ id: visit.id }]);
});

test('an owner with no open Visit can call staff', async ({ page, salon }) => {
  await salon.addOwner();
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check out');
  await expect(getText(page, 'No one to check out')).toBeVisible();
  await checkScreen(page, 'check-out-empty');

  await pressButton(page, 'Call staff');

  await expect(getText(page, "We've told our staff.")).toBeVisible();
});
