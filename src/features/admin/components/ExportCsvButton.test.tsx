import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderScreen } from '@/testing';

import { ExportCsvButton } from './ExportCsvButton';

test('a failed export is reported, and Retry shares the file', async () => {
  const loadExport = jest
    .fn()
    .mockRejectedValueOnce(new Error('Request failed'))
    .mockResolvedValue({ fileName: 'payments.csv', content: 'Date,Amount' });
  const { adapters } = await renderScreen(() => <ExportCsvButton loadExport={loadExport} />);
  await pressControl('Export CSV');
  await screen.findByText("The export didn't work");

  await pressControl('Retry');

  await waitFor(() => expect(adapters.shareCsvFile).toHaveBeenCalledWith('payments.csv', 'Date,Amount'));
});
