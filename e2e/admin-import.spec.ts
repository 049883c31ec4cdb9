import type { Page } from '@playwright/test';

import {
  checkScreen,
  expect,
  getButton,
  getInput,
  getText,
  openAdmin,
  openDevice,
  pressButton,
  startOwnerFlow,
  test,
} from './support';

const ROW_PER_PET = `First Name,Last Name,Mobile,Email,Pet Name,Species,Breed,Birthday,Weight (lb),Referred by
Ana,Ortiz,(201) 555-0131,ana@example.com,Maple,Dog,Beagle,2021-05-17,24,A friend
Ana,Ortiz,(201) 555-0131,ana@example.com,Tofu,,Maine Coon,2019-10-02,11,
Ben,Okafor,201-555-0132,ben@example.com,Scout,Dog,Poodle,2023-01-30,48,Flyer
Cal,Moss,555,,Rex,Dog,Boxer,,,`;

const ROW_PER_OWNER = `first name,last name,email,primary contact,pet(breed)
Ida,Lund,,2015550141,"Pickle(Poodle),Fig(Maine Coon)"`;

const AMBIGUOUS_DATES = `First Name,Last Name,Phone,Pet Name,Species,Birthday
Ana,Ortiz,2015550131,Maple,Dog,03/04/2022`;

async function chooseFile(page: Page, content: string, buttonName = 'Choose a CSV file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function importFile(page: Page, content: string) {
  await chooseFile(page, content);
  await pressButton(page, /^Import \d/);
  await expect(getText(page, /pets added/)).toBeVisible();
}

test.beforeEach(async ({ page, salon }) => {
  await openDevice(page, salon);
  await openAdmin(page, 'Owners');
  await pressButton(page, 'Import');
});

test('a file with one row per pet is previewed, imported and listed in Owners', async ({ page }) => {
  await checkScreen(page, 'import-intro');
  await chooseFile(page, ROW_PER_PET);
  await expect(getText(page, '1 skipped row')).toBeVisible();
  await expect(getText(page, 'Referred by')).toBeVisible();
  await checkScreen(page, 'import-preview');

  await pressButton(page, 'Import 2 owners and 3 pets');
  await expect(getText(page, '2 owners and 3 pets added')).toBeVisible();
  await checkScreen(page, 'import-result');
  await pressButton(page, 'Done');

  await expect(getButton(page, /Ben Okafor/)).toBeVisible();
});

test('a second run of a file with one row per owner adds nothing', async ({ page }) => {
  await importFile(page, ROW_PER_OWNER);

  await chooseFile(page, ROW_PER_OWNER, 'Choose another file');

  await expect(getText(page, 'not added again: 1 owner and 2 pets')).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
  await checkScreen(page, 'import-nothing-new');
});

test('an ambiguous date is read in the order that the manager chooses', async ({ page }) => {
  await chooseFile(page, AMBIGUOUS_DATES);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await checkScreen(page, 'import-question');

  await pressButton(page, 'Show the preview');

  await expect(getText(page, 'Born Apr 3, 2022')).toBeVisible();
});

test('a file without phone numbers is refused with the cause', async ({ page }) => {
  await chooseFile(page, 'First Name,Last Name,Pet Name\nAna,Ortiz,Maple');

  await expect(getText(page, 'has no column called “Phone”')).toBeVisible();
  await checkScreen(page, 'import-refused');
});

test('a long file shows its progress, then every skipped row', async ({ page }) => {
  const validRows = Array.from({ length: 2_000 }, (_, index) => `Ana,Ortiz,${2015560000 + index}`);
  const invalidRows = Array.from({ length: 6 }, () => 'Cal,Moss,555');
  let releasePolling = () => {};
  const pollingReleased = new Promise<void>((resolve) => (releasePolling = resolve));
  await page.route(/\/admin\/imports\/[\w-]+$/, (route) => pollingReleased.then(() => route.continue()));

  await chooseFile(page, ['First Name,Last Name,Phone', ...invalidRows, ...validRows].join('\n'));
  await expect(page.getByRole('progressbar', { name: 'Checking your file' })).toBeVisible();
  await checkScreen(page, 'import-progress');
  releasePolling();
  await pressButton(page, 'Show all 6');

  await expect(page.getByRole('dialog').getByText('Line 7')).toBeVisible();
  await checkScreen(page, 'import-skipped-rows');
});

test('the kiosk asks an imported owner for their e-mail and the waiver once', async ({ page }) => {
  await importFile(page, ROW_PER_OWNER);
  await page.reload();
  await startOwnerFlow(page, 'Check in', '2015550141');
  await expect(getText(page, "Hi Ida! Let's finish your profile")).toBeVisible();
  await checkScreen(page, 'profile-completion');

  await getInput(page, 'E-mail').fill('ida@example.com');
  await getInput(page, 'Emergency contact').fill('Per, 201-555-0142');
  await page.getByRole('checkbox', { name: 'I accept the waiver' }).click();
  await pressButton(page, 'Save and continue');
  await expect(page.getByRole('img', { name: /^Step 2/ })).toBeVisible();
  await pressButton(page, 'Start over');
  await startOwnerFlow(page, 'Check in', '2015550141');

  await expect(page.getByRole('img', { name: /^Step 2/ })).toBeVisible();
});
