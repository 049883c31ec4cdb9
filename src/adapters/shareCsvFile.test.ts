import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareCsvFile } from './shareCsvFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const MINUTE_MS = 60_000;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

afterEach(() => jest.runOnlyPendingTimers());

it('shares a CSV file under the given name', async () => {
  await shareCsvFile('payments.csv', 'Zoë,19.99');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/payments\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('keeps the content readable for the receiving app after the share sheet closes', async () => {
  await shareCsvFile('payments.csv', 'Zoë,19.99');

  jest.advanceTimersByTime(9 * MINUTE_MS);

  expect(await getSharedFile().text()).toBe('Zoë,19.99');
});

it('deletes the file after 10 minutes', async () => {
  await shareCsvFile('payments.csv', 'Zoë,19.99');

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(getSharedFile().exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));
  await expect(shareCsvFile('payments.csv', 'Zoë,19.99')).rejects.toThrow('Sharing failed');

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(getSharedFile().exists).toBe(false);
});

it('keeps a later export with the same name when an earlier one is deleted', async () => {
  await shareCsvFile('payments.csv', 'earlier');
  jest.advanceTimersByTime(9 * MINUTE_MS);
  await shareCsvFile('payments.csv', 'later');

  jest.advanceTimersByTime(MINUTE_MS);

  expect(await getSharedFile().text()).toBe('later');
});
