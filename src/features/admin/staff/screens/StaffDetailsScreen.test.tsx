import { screen } from '@testing-library/react-native';

import type { DeviceAdapters } from '@/adapters/types';
import type { Staff } from '@/services/api';
import { adminSession, mockApi, pressControl, renderScreen } from '@/testing';

import { StaffDetailsScreen } from './StaffDetailsScreen';

const BADGE_PATH = '/admin/staff/staff-1/badge';
const staff: Staff = {
  id: 'staff-1',
  locationId: 'location-1',
  name: 'Dana Reyes',
  badgeToken: 'token',
  skillTags: [],
  active: true,
  clockedInSince: null,
};

function renderDetails(staffMembers: Staff[], adapters?: Partial<DeviceAdapters>) {
  mockApi.onGet('/admin/staff').reply(200, staffMembers);
  mockApi.onGet(BADGE_PATH).replyOnce(200, { ...staff, imageUri: 'data:,old' });
  return renderScreen(StaffDetailsScreen, { params: { staffId: staff.id }, session: adminSession, adapters });
}

test('the regenerated badge is printed even if its refetch fails', async () => {
  const { adapters } = await renderDetails([staff]);
  mockApi.onPost(BADGE_PATH).reply(200, { ...staff, imageUri: 'data:,new' });
  await pressControl('Regenerate badge');
  mockApi.onGet(BADGE_PATH).timeout();
  await pressControl('Yes, regenerate');

  await pressControl('Print badge');

  expect(adapters.printHtml).toHaveBeenCalledWith(expect.stringContaining('data:,new'));
});

test('a failed print is reported', async () => {
  await renderDetails([staff], { printHtml: () => Promise.reject(new Error('No print service')) });

  await pressControl('Print badge');

  expect(await screen.findByText(/The badge didn't print/)).toBeOnTheScreen();
});

test('deactivating someone who is clocked in warns that their shift ends', async () => {
  await renderDetails([{ ...staff, clockedInSince: '2027-01-11T14:00:00+00:00' }]);

  await pressControl('Deactivate');

  expect(screen.getByText(/Their shift ends now/)).toBeOnTheScreen();
});

test('a staff member deleted on another device leads back to the list', async () => {
  await renderDetails([]);

  await pressControl('Back to the list');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});
