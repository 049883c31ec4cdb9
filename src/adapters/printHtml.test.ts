import { printAsync } from 'expo-print';

import { printHtml } from './printHtml';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectPrintJob(code) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error('Printing failed'), { code }));
}

it('sends the HTML to the system print dialog', async () => {
  await printHtml('<h1>Badge</h1>');

  expect(printAsync).toHaveBeenCalledWith({ html: '<h1>Badge</h1>' });
});

it('resolves when the print dialog is cancelled', async () => {
  rejectPrintJob('ERR_PRINT_INCOMPLETE');

  await expect(printHtml('<h1>Badge</h1>')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrintJob('ERR_PRINTING_JOB_FAILED');

  await expect(printHtml('<h1>Badge</h1>')).rejects.toMatchObject({ code: 'ERR_PRINTING_JOB_FAILED' });
});
