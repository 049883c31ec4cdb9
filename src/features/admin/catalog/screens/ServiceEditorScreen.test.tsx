import { screen, waitFor } from '@testing-library/react-native';

import { adminSession, fillInput, getSentBodies, mockApi, pressControl, renderScreen } from '@/testing';

import { ServiceEditorScreen } from './ServiceEditorScreen';

const SERVICES_PATH = '/admin/services';

async function renderFormWithoutSkill() {
  mockApi.onGet('/admin/tags').reply(200, { skillTags: [], roomTypes: [] });
  const rendered = await renderScreen(ServiceEditorScreen, { params: {}, session: adminSession });
  await fillInput('Name', 'Daycare');
  await fillInput('Price', '38,50');
  await fillInput('Duration', '480');
  await pressControl('Playroom', 'radio');
  return rendered;
}

test('a new service is not sent until its skill is chosen', async () => {
  await renderFormWithoutSkill();

  await pressControl('Save service');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getSentBodies('post', SERVICES_PATH)).toEqual([]);
});

test('the footer reports an invalid field until it is corrected', async () => {
  await renderFormWithoutSkill();
  await pressControl('Save service');
  await screen.findByText(/Check the fields above/);

  await pressControl('Grooming', 'radio');

  expect(screen.queryByText(/Check the fields above/)).toBeNull();
});

test('"No staff needed" is sent as a null skill', async () => {
  mockApi.onPost(SERVICES_PATH).reply(201, { id: 'service-1' });
  const { onNavigate } = await renderFormWithoutSkill();
  await pressControl('No staff needed', 'radio');

  await pressControl('Save service');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(getSentBodies('post', SERVICES_PATH)).toMatchObject([
    { price: '38.50', durationMin: 480, skillTag: null, roomType: 'playroom' },
  ]);
});

test('saving while the server is unreachable keeps what was typed', async () => {
  mockApi.onPost(SERVICES_PATH).networkError();
  await renderFormWithoutSkill();
  await pressControl('Grooming', 'radio');

  await pressControl('Save service');

  expect(await screen.findByText(/offline right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Daycare');
});
