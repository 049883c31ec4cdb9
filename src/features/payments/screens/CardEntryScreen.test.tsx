import { screen, waitFor } from '@testing-library/react-native';

import type { DeviceAdapters } from '@/adapters/types';
import { Button } from '@/components/common';
import { useIdleStore } from '@/stores/idleStore';
import { buildApiError, buildCardEntry, mockApi, pressControl, renderScreen } from '@/testing';

import { CardEntryScreen } from './CardEntryScreen';

const purchase = { visitIds: ['visit-1'] };
const onCreate = () => mockApi.onPost('/payments/card-entries');
const onPoll = () => mockApi.onGet('/payments/card-entries/entry-1');

beforeEach(() => {
  onCreate().reply(201, buildCardEntry());
  onPoll().reply(200, buildCardEntry());
});

function renderCardEntry(adapters?: Partial<DeviceAdapters>) {
  return renderScreen(CardEntryScreen, { adapters, flow: 'checkOut', params: { purchase } });
}

test('polling outlasts a timeout and returns the completed entry to Payment', async () => {
  onPoll().timeout();
  const { onNavigate } = await renderCardEntry();
  await screen.findByText(/taking longer/);

  onPoll().reply(200, buildCardEntry({ status: 'completed' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Payment',
      params: { purchase, cardEntryId: 'entry-1' },
    }),
  );
});

test('the card page pauses the idle timer', async () => {
  await renderCardEntry();
  await screen.findByLabelText('Card page /card-pages/1');

  expect(useIdleStore.getState().pausedAt).not.toBeNull();
});

test('Retry replaces an expired entry', async () => {
  onPoll().reply(200, buildCardEntry({ status: 'expired' }));
  await renderCardEntry();
  await screen.findByText('The card page has expired');
  onCreate().reply(201, buildCardEntry({ id: 'entry-2', url: '/card-pages/2' }));

  await pressControl('Retry');

  expect(await screen.findByLabelText('Card page /card-pages/2')).toBeOnTheScreen();
});

test('a card page that reports an error is unmounted', async () => {
  await renderCardEntry({ CardEntryView: ({ onError }) => <Button label="Fail" onPress={onError} /> });

  await pressControl('Fail');

  expect(screen.getByText("The card page didn't load")).toBeOnTheScreen();
  expect(screen.queryByText('Fail')).toBeNull();
});

test('an unavailable gateway is explained, with Call staff', async () => {
  onCreate().reply(409, buildApiError('cards_unavailable', "The card service isn't available right now."));
  await renderCardEntry();

  expect(await screen.findByText("The card service isn't available right now.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call staff' })).toBeOnTheScreen();
});
