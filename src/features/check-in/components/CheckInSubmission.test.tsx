import { screen } from '@testing-library/react-native';

import type { CheckInOption } from '@/services/api';
import { setIsOnline } from '@/stores/connectionStore';
import {
  buildApiError,
  daycareOption,
  getSentBodies,
  groomOption,
  groomVisit,
  miso,
  mockApi,
  pressControl,
  renderScreen,
} from '@/testing';

import { createDraft } from '../checkInSteps';

import { CheckInSubmission } from './CheckInSubmission';

const GROOM_PATH = '/appointments/appointment-1/checkin';
const duplicateError = buildApiError('already_checked_in', 'Already checked in.');
const daycareVisit = {
  ...groomVisit,
  id: 'visit-2',
  pet: miso,
  membershipId: daycareOption.id,
  appointmentId: null,
  appointment: null,
  estimatedReadyAt: null,
};

function renderSubmission(...options: CheckInOption[]) {
  const draft = createDraft(options);
  return renderScreen(() => <CheckInSubmission draft={draft} />);
}

describe('with one of two pets refused', () => {
  beforeEach(async () => {
    mockApi.onPost(GROOM_PATH).reply(201, groomVisit);
    mockApi.onPost('/visits').reply(409, buildApiError('membership_inactive', 'This membership has ended.'));

    await renderSubmission(groomOption, daycareOption);
    await screen.findByText('Biscuit is checked in');
  });

  test('that pet is named with its reason', () => {
    expect(screen.getByText("Miso isn't checked in for Daycare Club.")).toBeOnTheScreen();
    expect(screen.getByText('This membership has ended.')).toBeOnTheScreen();
  });

  test('the screen does not count down', () => {
    expect(screen.queryByText(/Back to the start/)).toBeNull();
  });
});

test('Retry confirms the pets whose timed-out requests were applied', async () => {
  mockApi.onPost(GROOM_PATH).timeoutOnce().onPost(GROOM_PATH).reply(409, duplicateError);
  mockApi.onPost('/visits').timeoutOnce().onPost('/visits').reply(409, duplicateError);
  mockApi.onGet('/owners/owner-1/visits').reply(200, [groomVisit, daycareVisit]);
  await renderSubmission(groomOption, daycareOption);

  await pressControl('Retry');

  expect(await screen.findByText("You're all checked in!")).toBeOnTheScreen();
});

test('Retry keeps a checked-in pet and does not send it again', async () => {
  mockApi.onPost(GROOM_PATH).reply(201, groomVisit);
  mockApi.onPost('/visits').timeoutOnce().onPost('/visits').reply(201, daycareVisit);
  await renderSubmission(groomOption, daycareOption);

  await pressControl('Retry');

  expect(await screen.findByText('Miso')).toBeOnTheScreen();
  expect(screen.getByText('Biscuit')).toBeOnTheScreen();
  expect(getSentBodies('post', GROOM_PATH)).toHaveLength(1);
});

test("the pet's Visit for another appointment does not count as success", async () => {
  mockApi.onPost(GROOM_PATH).reply(409, duplicateError);
  mockApi.onGet('/owners/owner-1/visits').reply(200, [{ ...groomVisit, appointmentId: 'appointment-2' }]);

  await renderSubmission(groomOption);

  expect(await screen.findByText("We couldn't finish that")).toBeOnTheScreen();
});

test('a refusal leads back to the list', async () => {
  mockApi.onPost(GROOM_PATH).reply(409, buildApiError('missing_details', 'We need a few more details.'));
  const { onNavigate } = await renderSubmission(groomOption);

  await pressControl('Back to the list');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'CheckIn' });
});

test('offline, nothing is sent and the screen says why', async () => {
  setIsOnline(false);

  await renderSubmission(groomOption);

  expect(await screen.findByText(/We're offline right now/)).toBeOnTheScreen();
  expect(getSentBodies('post', GROOM_PATH)).toEqual([]);
});
