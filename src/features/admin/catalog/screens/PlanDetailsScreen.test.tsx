import { screen } from '@testing-library/react-native';

import { adminSession, buildApiError, mockApi, pressControl, renderScreen } from '@/testing';

import { PlanDetailsScreen } from './PlanDetailsScreen';

const ORDER_PATH = '/admin/plans/plan-1/question-order';
const plan = {
  id: 'plan-1',
  name: 'Daycare Club',
  price: '249.00',
  periodDays: 30,
  coveredServiceIds: [],
  requiredPetFields: [],
  questions: ['Fed?', 'Walked?', 'Rested?'].map((prompt) => ({ id: prompt, prompt, kind: 'yesno' })),
};

function getPrompts() {
  return screen.getAllByText(/\?$/).map((prompt) => prompt.props.children);
}

beforeEach(() => {
  mockApi.onGet('/admin/plans').reply(200, [plan]);
  mockApi.onGet('/admin/services').reply(200, []);
  return renderScreen(PlanDetailsScreen, { params: { planId: plan.id }, session: adminSession });
});

test('a moved question changes position before the server answers', async () => {
  mockApi.onPut(ORDER_PATH).reply(() => new Promise(() => {}));

  await pressControl('Move down: Fed?');

  await screen.findByRole('button', { name: 'Move down: Fed?', disabled: true });
  expect(getPrompts()).toEqual(['Walked?', 'Fed?', 'Rested?']);
});

test('a refused move shows the reason and the saved order', async () => {
  mockApi.onPut(ORDER_PATH).reply(409, buildApiError('questions_changed', 'The questions have changed.'));

  await pressControl('Move up: Rested?');

  expect(await screen.findByText('The questions have changed.')).toBeOnTheScreen();
  expect(getPrompts()).toEqual(['Fed?', 'Walked?', 'Rested?']);
});
