import { screen } from '@testing-library/react-native';

import type { PurchaseOption } from '@/services/api';
import { biscuit, miso, mockApi, pressControl, renderScreen } from '@/testing';

import { MembershipPetsScreen } from './MembershipPetsScreen';

const plan = { id: 'plan-1', name: 'Daycare Club', price: '249.00', periodDays: 30 };
const biscuitOption: PurchaseOption = { pet: biscuit, eligible: true, validThrough: null, missingFields: [] };
const misoOption: PurchaseOption = { ...biscuitOption, pet: miso };

function renderOptions(...options: PurchaseOption[]) {
  mockApi.onGet('/owners/owner-1/plans/plan-1/purchase-options').reply(200, options);
  return renderScreen(MembershipPetsScreen, { flow: 'membership', params: { plan } });
}

test('none of several eligible pets starts selected', async () => {
  await renderOptions(biscuitOption, misoOption);

  expect(await screen.findByRole('button', { name: 'Choose a pet to continue' })).toBeDisabled();
});

test('a member shows the end date and cannot be selected', async () => {
  await renderOptions({ ...biscuitOption, eligible: false, validThrough: '2027-01-31' });

  expect(await screen.findByText('Valid through Jan 31, 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('the gate asks only about pets with missing details, and the purchase keeps all', async () => {
  const { onNavigate } = await renderOptions(biscuitOption, { ...misoOption, missingFields: ['fixed'] });
  await pressControl(/Biscuit/, 'checkbox');
  await pressControl(/Miso/, 'checkbox');

  await pressControl('Continue with 2 pets');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'MembershipGate',
    params: {
      purchase: { planId: 'plan-1', petIds: ['pet-1', 'pet-2'] },
      requirements: [{ petId: 'pet-2', fields: ['fixed'], requiredBy: 'Daycare Club' }],
      isFree: false,
    },
  });
});

test('an owner with no pets can add one', async () => {
  const { onNavigate } = await renderOptions();

  await pressControl('Add a pet');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'PetEditor', params: {} });
});
