import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const OFFLINE_BANNER = 'Offline — check-in and payments unavailable';
export const CHECKED_IN_TITLE = "You're all checked in!";

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];
const LAYOUT_DELAY_MS = 300;

/**
 * Asserts that axe finds no serious violation on the current screen. Under `npm run screenshots`,
 * it saves the screen as `screenshots/<name>/<size>.png` at every size up to `maxWidth` instead.
 */
export async function checkScreen(page: Page, name: string, { maxWidth = Infinity } = {}) {
  if (process.env.SCREENSHOTS) return saveScreenshots(page, name, maxWidth);

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}

async function saveScreenshots(page: Page, name: string, maxWidth: number) {
  const originalViewport = page.viewportSize()!;
  for (const viewport of VIEWPORTS.filter(({ width }) => width <= maxWidth)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}/${viewport.width}x${viewport.height}.png` });
  }
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
