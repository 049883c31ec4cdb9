import { test as baseTest } from '@playwright/test';

import { Salon } from './salon';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ salon: Salon }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  salon: async ({}, provide) => provide(await Salon.create()),
});
