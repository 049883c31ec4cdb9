import { screen, waitFor } from '@testing-library/react-native';

import { buildPet, getSentBodies, miso, mockApi, pickValue, pressControl, renderScreen } from '@/testing';

import { type MissingDetails, MissingDetailsGate } from './MissingDetailsGate';

const biscuitRabies: MissingDetails = { petId: 'pet-1', fields: ['rabiesExpiry'], requiredBy: 'Full groom' };
const misoFixed: MissingDetails = { petId: 'pet-2', fields: ['fixed'], requiredBy: 'Daycare' };

async function renderGate(...requirements: MissingDetails[]) {
  const pets = [buildPet({ rabiesExpiry: '2027-01-10' }), miso];
  mockApi.onGet('/owners/owner-1/pets').reply(200, pets);
  mockApi.onPatch().reply(200, pets[0]);
  const onComplete = jest.fn();
  await renderScreen(() => (
    <MissingDetailsGate onComplete={onComplete} requirements={requirements} step={2} />
  ));
  return onComplete;
}

test('a date that expired yesterday is explained and blocks the flow', async () => {
  await renderGate(biscuitRabies);

  expect(await screen.findByText(/This date has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save and continue' })).toBeDisabled();
});

test("today's date completes the gate", async () => {
  const onComplete = await renderGate(biscuitRabies);
  await pickValue('Rabies vaccine expires', '2027-01-11');

  await pressControl('Save and continue');

  await waitFor(() => expect(onComplete).toHaveBeenCalledTimes(1));
});

test('No counts as an answer, and only the missing field is sent', async () => {
  await renderGate(misoFixed);
  await pressControl('No', 'radio');

  await pressControl('Save and continue');

  await waitFor(() => expect(getSentBodies('patch', '/pets/pet-2')).toEqual([{ fixed: false }]));
});

test('the next pet follows the first', async () => {
  const onComplete = await renderGate(misoFixed, biscuitRabies);
  await pressControl('Yes', 'radio');

  await pressControl('Save and continue');

  expect(await screen.findByText('One quick detail for Biscuit')).toBeOnTheScreen();
  expect(onComplete).not.toHaveBeenCalled();
});
