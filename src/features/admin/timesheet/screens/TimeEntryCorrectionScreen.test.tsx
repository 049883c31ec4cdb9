import { screen } from '@testing-library/react-native';

import {
  adminSession,
  buildApiError,
  fillInput,
  getSentBodies,
  mockApi,
  pickValue,
  pressControl,
  renderScreen,
  sundayEntry,
} from '@/testing';

import { TimeEntryCorrectionScreen } from './TimeEntryCorrectionScreen';

const ENTRY_PATH = '/admin/timesheet/entries/entry-1';

describe('a correction', () => {
  beforeEach(() =>
    renderScreen(TimeEntryCorrectionScreen, { params: { entry: sundayEntry }, session: adminSession }),
  );

  async function saveCorrection() {
    mockApi.onPatch(ENTRY_PATH).reply(200, sundayEntry);
    await fillInput('Reason', 'Stayed late');
    await pressControl('Save correction');
    await screen.findByText('Previous screen');
    return getSentBodies('patch', ENTRY_PATH)[0];
  }

  test('keeps the seconds of the time that was not edited', async () => {
    await pickValue('End time', '17:30');

    expect(await saveCorrection()).toEqual({
      clockIn: sundayEntry.clockIn,
      clockOut: '2027-01-10T22:30:00.000Z',
      reason: 'Stayed late',
    });
  });

  test('can end on the next day across a clock change', async () => {
    await pickValue('Date', '2026-10-31');
    await pickValue('Start time', '22:00');
    await pickValue('End time', '06:00');
    await pressControl(/Ends the next day/, 'checkbox');

    expect(await saveCorrection()).toMatchObject({
      clockIn: '2026-11-01T02:00:00.000Z',
      clockOut: '2026-11-01T11:00:00.000Z',
    });
  });

  test('is not sent with a blank reason', async () => {
    await fillInput('Reason', '  ');

    await pressControl('Save correction');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(getSentBodies('patch', ENTRY_PATH)).toEqual([]);
  });

  test('keeps what was typed when the server refuses it', async () => {
    mockApi.onPatch(ENTRY_PATH).reply(409, buildApiError('entry_overlap', 'That overlaps another shift.'));
    await fillInput('Reason', 'Stayed late');

    await pressControl('Save correction');

    expect(await screen.findByText('That overlaps another shift.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Stayed late');
  });
});
