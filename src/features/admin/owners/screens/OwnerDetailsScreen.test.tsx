import { screen } from '@testing-library/react-native';

import type { OwnerDetails } from '@/services/api';
import {
  adminSession,
  buildPaymentDetails,
  getTestInstant,
  mockApi,
  pressControl,
  renderScreen,
  staffSession,
} from '@/testing';

import { OwnerDetailsScreen } from './OwnerDetailsScreen';

const owner: OwnerDetails = {
  id: 'owner-1',
  firstName: 'Sam',
  lastName: 'Keller',
  fullName: 'Sam Keller',
  phone: '+12015550123',
  email: null,
  emergencyContact: null,
  waiverAcceptedAt: null,
  createdAt: getTestInstant('09:00'),
  lockedUntil: null,
  missingFields: [],
  pets: [],
  memberships: [],
  upcomingAppointments: [],
  changes: [],
};
const payment = buildPaymentDetails({ amount: '75.00' });
const params = { ownerId: owner.id };

beforeEach(() => {
  mockApi.onGet('/admin/owners/owner-1').reply(200, owner);
  mockApi.onGet(/visits/).reply(200, []);
  mockApi.onGet(/^\/admin\/payments\?ownerId=owner-1/).reply(200, [payment]);
});

test("a manager opens a payment from its owner's page", async () => {
  const { onNavigate } = await renderScreen(OwnerDetailsScreen, { params, session: adminSession });

  await pressControl(/\$75\.00/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'PaymentDetails', params: { paymentId: payment.id } });
});

test("staff do not see an owner's payments", async () => {
  await renderScreen(OwnerDetailsScreen, { params, session: staffSession });
  await screen.findByText('No visits yet.');

  expect(screen.queryByText('Payments')).toBeNull();
});
