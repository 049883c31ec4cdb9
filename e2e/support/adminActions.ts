import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { getButton, getInput, pickValue, pressButton } from './actions';
import { STAFF_PIN } from './salon';

/** Presses the list row, card or menu entry whose text starts with `title`. */
export function pressRow(page: Page, title: string) {
  return pressButton(page, new RegExp(`^${title}`));
}

export function pressChip(page: Page, name: string, role: 'radio' | 'checkbox' = 'radio') {
  return page.getByRole(role, { name }).click();
}

/** Presses a form's submit button and waits until the form has closed. */
export async function submitForm(page: Page, label: string) {
  await pressButton(page, label);
  await expect(getButton(page, label)).toBeHidden();
}

/** Gives every open day the same hours. Starts and ends on Opening hours. */
export async function saveOpeningHours(page: Page, { openTime = '07:00', closeTime = '19:00' } = {}) {
  await pressRow(page, 'Monday');
  await pickValue(page, 'Opens', openTime);
  await pickValue(page, 'Closes', closeTime);
  await pressChip(page, 'Copy to all open days', 'checkbox');
  await submitForm(page, 'Save hours');
}

/** Starts and ends on Rooms. */
export async function addRoom(page: Page, { name = 'Table 1', roomType = 'Table', capacity = '1' } = {}) {
  await pressButton(page, 'Add room');
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Capacity').fill(capacity);
  await pressChip(page, roomType);
  await submitForm(page, 'Save room');
}

/** Starts and ends on Staff. */
export async function addStaffMember(
  page: Page,
  { name = 'Dana Reyes', pin = STAFF_PIN, skill = 'Grooming' } = {},
) {
  await pressButton(page, 'Add staff member');
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'PIN').fill(pin);
  await pressChip(page, skill, 'checkbox');
  await submitForm(page, 'Save staff member');
  await pressButton(page, 'Back');
}

/** Starts and ends on Services. */
export async function addService(
  page: Page,
  { name = 'Full groom', price = '75', durationMin = '60', skill = 'Grooming', roomType = 'Table' } = {},
) {
  await pressButton(page, 'Add service');
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Price').fill(price);
  await getInput(page, 'Duration').fill(durationMin);
  await pressChip(page, skill);
  await pressChip(page, roomType);
  await submitForm(page, 'Save service');
  await pressButton(page, 'Back');
}

/** Adds an add-on with the skill and room type of its service. Starts and ends on Services. */
export async function addAddOn(
  page: Page,
  { serviceName = 'Full groom', name = 'Nail trim', price = '15', durationMin = '15' } = {},
) {
  await pressRow(page, serviceName);
  await pressButton(page, 'New add-on');
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Price').fill(price);
  await getInput(page, 'Duration').fill(durationMin);
  await submitForm(page, 'Save add-on');
  await pressButton(page, 'Back');
}

export async function exportCsv(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

export async function deleteRecord(page: Page, label: string) {
  await pressButton(page, label);
  await pressButton(page, 'Yes, delete');
}
