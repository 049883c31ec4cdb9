import { screen } from '@testing-library/react-native';

import {
  buildApiError,
  buildPet,
  fillInput,
  getSentBodies,
  mockApi,
  pressControl,
  renderScreen,
} from '@/testing';

import { PetEditorScreen } from './PetEditorScreen';

const PETS_PATH = '/owners/owner-1/pets';

beforeEach(() => renderScreen(PetEditorScreen, { params: {} }));

test('a weight typed in pounds is sent in kilograms', async () => {
  mockApi.onPost(PETS_PATH).reply(201, buildPet());
  await fillInput('Name', 'Biscuit');
  await fillInput('Weight', '24.5');

  await pressControl('Save Biscuit');

  await screen.findByText('Previous screen');
  expect(getSentBodies('post', PETS_PATH)).toMatchObject([{ name: 'Biscuit', weightKg: '11.113' }]);
});

test('"Save and take a photo" opens the camera for the saved pet', async () => {
  mockApi.onPost(PETS_PATH).reply(201, buildPet());
  mockApi.onGet('/pets/pet-1/photos').reply(200, []);
  await fillInput('Name', 'Biscuit');

  await pressControl('Save and take a photo');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a missing name is reported and nothing is sent', async () => {
  await pressControl('Save pet');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getSentBodies('post', PETS_PATH)).toEqual([]);
});

test('typing clears the error of that field', async () => {
  await pressControl('Save pet');
  await screen.findByText('This is required.');

  await fillInput('Name', 'B');

  expect(screen.queryByText('This is required.')).toBeNull();
});

test("the server's field error appears under its field", async () => {
  const fields = { weightKg: 'That number is too large.' };
  mockApi.onPost(PETS_PATH).reply(422, buildApiError('validation_failed', 'Please check.', { fields }));
  await fillInput('Name', 'Biscuit');
  await fillInput('Weight', '900');

  await pressControl('Save Biscuit');

  expect(await screen.findByText('That number is too large.')).toBeOnTheScreen();
});

test('a timeout offers Retry and keeps what was typed', async () => {
  mockApi.onPost(PETS_PATH).timeout();
  await fillInput('Name', 'Biscuit');

  await pressControl('Save Biscuit');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('Retry resends the idempotency key of the first attempt', async () => {
  mockApi.onPost(PETS_PATH).timeout();
  await fillInput('Name', 'Biscuit');
  await pressControl('Save Biscuit');

  await pressControl('Retry');

  const [firstBody, secondBody] = getSentBodies('post', PETS_PATH);
  expect(firstBody.idempotencyKey).toEqual(expect.any(String));
  expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
});

test.each(['Back', 'Start over'])('%s on an edited form asks first', async (buttonName) => {
  await fillInput('Name', 'Biscuit');

  await pressControl(buttonName);

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('discarding the changes leaves the form', async () => {
  await fillInput('Name', 'Biscuit');
  await pressControl('Back');

  await pressControl('Discard changes');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});
