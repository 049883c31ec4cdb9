import { existsSync, readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { MAIL_LOG_PATH } from './environment';
import { ADMIN_PIN, ADMINISTRATOR, OWNER_PHONE, type Salon } from './salon';

/** Opens the app on a new device that is already bound to the salon. */
export async function openDevice(page: Page, salon: Salon, role: 'kiosk' | 'desk' = 'kiosk') {
  const { token, ...binding } = await salon.bindDevice(role);
  await page.goto('/metadata.json');
  await page.evaluate(
    (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
    { 'wagdesk.binding': JSON.stringify(binding), 'secure:wagdesk.deviceToken': token },
  );
  await page.goto('/');
}

export function denyCamera(page: Page) {
  return page.addInitScript(() => localStorage.setItem('dev.cameraPermission', 'denied'));
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Locates text on the current screen; earlier screens stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getInput(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export async function pressDigits(page: Page, digits: string) {
  for (const digit of digits) await pressButton(page, digit);
}

/** Sets a `DateTimeField` to a `YYYY-MM-DD` date or an `HH:MM` time. */
export async function pickValue(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  const picker = page.getByRole('dialog', { name: label });
  await picker.locator('input').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Sets a `SelectField` to the first option that contains `searchText`. */
export async function selectOption(page: Page, label: string, searchText: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await getInput(page, 'Search').fill(searchText);
  await page.getByRole('dialog').getByRole('button', { name: searchText }).first().click();
}

export async function scanQrCode(page: Page, text: string) {
  await getInput(page, 'QR code text').fill(text);
  await getInput(page, 'QR code text').press('Enter');
}

export async function typeStaffPin(page: Page, pin: string) {
  await page.getByRole('tab', { name: 'Enter PIN' }).click();
  await pressDigits(page, pin);
}

export async function signIn(page: Page, { email, password } = ADMINISTRATOR) {
  await page.goto('/');
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Taps a Home tile, then searches for `phone`. */
export async function lookUpOwner(page: Page, tile: string, phone = OWNER_PHONE) {
  await pressButton(page, tile);
  await pressDigits(page, phone);
  await pressButton(page, 'Find me');
}

/** Taps a Home tile, then passes Lookup and the last-4 check. */
export async function startOwnerFlow(page: Page, tile: string, phone = OWNER_PHONE) {
  await lookUpOwner(page, tile, phone);
  await expect(getText(page, 'Is this you?')).toBeVisible();
  await pressDigits(page, phone.slice(-4));
}

export async function openPetList(page: Page, salon: Salon) {
  await openDevice(page, salon);
  await startOwnerFlow(page, 'Check in');
  await pressButton(page, 'My pets');
}

export async function longPressLogo(page: Page) {
  await page.getByRole('img', { name: 'Wagdesk' }).hover();
  await page.mouse.down();
  await expect(getText(page, 'Enter the admin PIN')).toBeVisible();
  await page.mouse.up();
}

/** Opens Admin from Home, and then `section` if one is given. */
export async function openAdmin(page: Page, section?: string) {
  await longPressLogo(page);
  await pressDigits(page, ADMIN_PIN);
  await pressButton(page, 'Open Admin');
  if (section) await pressButton(page, new RegExp(`^${section}`));
}

/** Starts counting taps on anything but the keypad, and returns a function that reads the count. */
export async function startTapCount(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    const countTap = ({ target }: Event) => {
      if (!(target as Element).closest('[aria-label="Keypad"]')) taps.count += 1;
    };
    document.addEventListener('pointerdown', countTap, true);
    return taps;
  });
  return () => counter.evaluate((taps) => taps.count);
}

/** Returns the text of every mail that the server has sent to `recipient`. */
export function readMail(recipient: string): string {
  const log = existsSync(MAIL_LOG_PATH) ? readFileSync(MAIL_LOG_PATH, 'utf8') : '';
  return log
    .split('\n-----\n')
    .filter((mail) => mail.startsWith(`To: ${recipient}\n`))
    .join('\n');
}
