import type { Page } from '@playwright/test';

import {
  checkScreen,
  denyCamera,
  expect,
  getButton,
  getInput,
  getText,
  lookUpOwner,
  openDevice,
  pressButton,
  pressDigits,
  test,
} from './support';

async function fillRegistration(page: Page, phone = '(201) 555-0123') {
  await getInput(page, 'First name').fill('Sam');
  await getInput(page, 'Last name').fill('Keller');
  await getInput(page, 'Phone').fill(phone);
  await getInput(page, 'E-mail').fill('Sam@Example.com');
  await getInput(page, 'Emergency contact').fill('Jo, 201-555-0188');
  await page.getByRole('checkbox', { name: 'I accept the waiver' }).click();
}

test('a registered owner appears in Lookup by phone', async ({ page, salon }) => {
  await openDevice(page, salon);
  await pressButton(page, "I'm new");
  await fillRegistration(page);
  await checkScreen(page, 'registration');
  await pressButton(page, 'Register and add my pet');
  await expect(getText(page, 'Tell us about your pet')).toBeVisible();
  await pressButton(page, 'Start over');

  await lookUpOwner(page, 'Check in');

  await expect(getText(page, 'Sa*** K.')).toBeVisible();
});

test('the waiver can be read and accepted in a sheet', async ({ page, salon }) => {
  await openDevice(page, salon);
  await pressButton(page, "I'm new");
  await pressButton(page, 'Read the waiver');
  await expect(getText(page, 'I own the pets on my account')).toBeVisible();
  await checkScreen(page, 'registration-waiver');

  await pressButton(page, 'Accept');

  await expect(page.getByRole('checkbox', { name: 'I accept the waiver' })).toBeChecked();
});

test("the server's field error appears inline and the form keeps what was typed", async ({ page, salon }) => {
  await openDevice(page, salon);
  await pressButton(page, "I'm new");
  await fillRegistration(page, '(000) 000-0000');

  await pressButton(page, 'Register and add my pet');

  await expect(page.getByRole('alert').first()).toHaveText('Enter a full phone number, with the area code.');
  await expect(getInput(page, 'Emergency contact')).toHaveValue('Jo, 201-555-0188');
  await checkScreen(page, 'registration-field-error');
});

test('registering an existing phone leads to Lookup', async ({ page, salon }) => {
  await salon.addOwner();
  await openDevice(page, salon);
  await pressButton(page, "I'm new");
  await fillRegistration(page);
  await pressButton(page, 'Register and add my pet');
  await expect(getText(page, 'That phone number is already registered.')).toBeVisible();
  await checkScreen(page, 'lookup-after-duplicate');

  await pressButton(page, 'Find me');

  await expect(getText(page, 'Sa*** K.')).toBeVisible();
});

test('Register after no match carries over the phone number', async ({ page, salon }) => {
  await openDevice(page, salon);
  await lookUpOwner(page, 'Check in');
  await expect(getButton(page, 'Register')).toBeVisible();
  await checkScreen(page, 'lookup-no-match');

  await pressButton(page, 'Register');

  await expect(getInput(page, 'Phone')).toHaveValue('(201) 555-0123');
});

test('an owner is found by e-mail in any case', async ({ page, salon }) => {
  const owner = await salon.addOwner();
  await openDevice(page, salon);
  await pressButton(page, 'Check in');
  await pressDigits(page, '41555501');
  await checkScreen(page, 'lookup-phone');
  await pressButton(page, 'Use e-mail');
  await getInput(page, 'E-mail').fill(owner.email.toUpperCase());
  await checkScreen(page, 'lookup-email');

  await pressButton(page, 'Find me');

  await expect(getText(page, 'Sa*** K.')).toBeVisible();
});

test('three wrong last-4 attempts show a countdown', async ({ page, salon }) => {
  await salon.addOwner();
  await openDevice(page, salon);
  await lookUpOwner(page, 'Check in');
  await expect(getText(page, 'Is this you?')).toBeVisible();
  await pressDigits(page, '999999');
  await expect(getText(page, "That didn't match. 2 tries left.")).toBeVisible();
  await checkScreen(page, 'verification-wrong');

  await pressDigits(page, '999999');

  await expect(getText(page, /Try again in [45]:\d\d/)).toBeVisible();
  await checkScreen(page, 'verification-locked');
});

test('with the camera denied, scanning a pass leads back to typing', async ({ page, salon }) => {
  await denyCamera(page);
  await openDevice(page, salon);
  await pressButton(page, 'Check in');
  await pressButton(page, 'Scan my pass');
  await expect(getText(page, 'The camera is turned off')).toBeVisible();
  await checkScreen(page, 'pass-scan-denied');

  await pressButton(page, 'Type it instead');

  await expect(getButton(page, 'Find me')).toBeVisible();
});
