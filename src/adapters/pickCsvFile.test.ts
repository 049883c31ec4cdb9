import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickCsvFile } from './pickCsvFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };
const cachedCopy = new File(Paths.cache, 'DocumentPicker', '1.csv');

/** Like the system picker, returns the document only if the requested types include `mimeType`. */
function offerDocument(mimeType) {
  jest.mocked(getDocumentAsync).mockImplementation(async ({ type }) => {
    const wildcardType = mimeType.replace(/\/.*/, '/*');
    if (!type.includes(mimeType) && !type.includes(wildcardType)) return CANCELLED_RESULT;
    cachedCopy.create({ intermediates: true, overwrite: true });
    cachedCopy.write('name,phone');
    return { canceled: false, assets: [{ uri: cachedCopy.uri, name: 'customers.csv', mimeType }] };
  });
}

it.each([
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
])('returns a file that its provider reports as %s for upload as CSV', async (mimeType) => {
  offerDocument(mimeType);

  expect(await pickCsvFile()).toMatchObject({
    name: 'customers.csv',
    sizeBytes: 10,
    formPart: { uri: cachedCopy.uri, name: 'customers.csv', type: 'text/csv' },
  });
});

it('deletes the cached copy on remove', async () => {
  offerDocument('text/csv');
  const file = await pickCsvFile();

  file.remove();

  expect(cachedCopy.exists).toBe(false);
});

it('resolves to null on cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);

  expect(await pickCsvFile()).toBeNull();
});
