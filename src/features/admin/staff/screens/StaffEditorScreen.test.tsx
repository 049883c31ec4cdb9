import { screen } from '@testing-library/react-native';

import { adminSession, fillInput, getSentBodies, mockApi, pressControl, renderScreen } from '@/testing';

import { StaffEditorScreen } from './StaffEditorScreen';

const STAFF_PATH = '/admin/staff/staff-1';
const staff = { id: 'staff-1', name: 'Dana Reyes', skillTags: ['grooming'], active: false };

async function saveStaff() {
  await pressControl('Save staff member');
  await screen.findByText('Previous screen');
}

beforeEach(() => {
  mockApi.onGet('/admin/tags').reply(200, { skillTags: ['cat handling', 'grooming'], roomTypes: [] });
  mockApi.onPatch(STAFF_PATH).reply(200, staff);
  return renderScreen(StaffEditorScreen, { params: { staff }, session: adminSession });
});

test('an edit changes neither the PIN nor the active state', async () => {
  await pressControl('Cat handling', 'checkbox');

  await saveStaff();

  expect(getSentBodies('patch', STAFF_PATH)).toEqual([
    { name: 'Dana Reyes', skillTags: ['grooming', 'cat handling'] },
  ]);
});

test.each([
  [' Hand Stripping ', ['grooming', 'hand stripping']],
  ['GROOMING', ['grooming']],
])('adding the skill "%s" gives %j', async (text, expectedTags) => {
  await pressControl('New skill');
  await fillInput('Name', text);
  await pressControl('Add');

  await saveStaff();

  expect(getSentBodies('patch', STAFF_PATH)).toMatchObject([{ skillTags: expectedTags }]);
});
