import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen } from '@/testing';

import { MembershipCatalogScreen } from './MembershipCatalogScreen';

function renderCatalog(plans: object[]) {
  mockApi.onGet('/plans').reply(200, plans);
  mockApi.onGet('/services').reply(200, [
    { id: 'service-1', name: 'Daycare', price: '38.00' },
    { id: 'service-2', name: 'Full groom', price: '75.00' },
  ]);
  return renderScreen(MembershipCatalogScreen, { flow: 'membership' });
}

test('a plan shows its price, its period and only the services that it covers', async () => {
  await renderCatalog([
    { id: 'plan-1', name: 'Daycare Club', price: '249.00', periodDays: 30, coveredServiceIds: ['service-1'] },
  ]);

  expect(await screen.findByRole('radio')).toHaveTextContent(
    /\$249for 30 days.*Daycare, usually \$38 a visit/,
  );
  expect(screen.queryByText(/Full groom/)).toBeNull();
});

test('an empty catalog offers Call staff', async () => {
  await renderCatalog([]);

  expect(await screen.findByText('No memberships right now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call staff' })).toBeOnTheScreen();
});
