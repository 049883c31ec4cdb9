import { screen } from '@testing-library/react-native';

import {
  biscuit,
  groomSlot,
  groomWalkInOption,
  healthQuestion,
  mockApi,
  pressControl,
  renderScreen,
} from '@/testing';

import { WalkInScreen } from './WalkInScreen';

function renderWalkIn({ pets = [biscuit], option = {}, opening = {} }) {
  mockApi.onGet('/owners/owner-1/pets').reply(200, pets);
  mockApi.onGet('/walkin/next-opening').reply(200, { start: groomSlot.start, ...opening });
  mockApi.onGet(/walkin\/options/).reply(200, [{ ...groomWalkInOption, ...option }]);
  return renderScreen(WalkInScreen, { flow: 'walkIn' });
}

test.each([
  ['WalkInDetails', { missingFields: ['fixed'], questions: [healthQuestion] }],
  ['WalkInQuestions', { questions: [healthQuestion] }],
  ['WalkInReview', {}],
])('a service opens %s when the earlier steps have nothing to ask', async (expectedScreen, option) => {
  const { onNavigate } = await renderWalkIn({ option });

  await pressControl(/Full groom/);

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: expectedScreen }));
});

test.each([
  [{ reason: 'closed' }, "We're closed right now"],
  [{ reason: 'fully_booked' }, "We're fully booked today"],
  [null, "Walk-ins aren't set up yet"],
])('the unavailability %j has its own wording', async (unavailability, expectedTitle) => {
  await renderWalkIn({ opening: { start: null, unavailability } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a service that the pet is here for cannot be chosen again', async () => {
  await renderWalkIn({ option: { alreadyCheckedIn: true } });

  expect(await screen.findByText('Biscuit is already checked in for this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Full groom/ })).toBeNull();
});

test('an owner with no pets is asked to add one', async () => {
  const { onNavigate } = await renderWalkIn({ pets: [] });

  await pressControl('Add a pet');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'PetEditor', params: {} });
});
