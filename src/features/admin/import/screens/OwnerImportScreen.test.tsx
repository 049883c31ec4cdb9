import { screen, waitFor } from '@testing-library/react-native';

import type { OwnerImport } from '@/services/api';
import { getIdleDurationMs, useIdleStore } from '@/stores/idleStore';
import { adminSession, getSentBodies, mockApi, pressControl, renderScreen } from '@/testing';

import { OwnerImportScreen } from './OwnerImportScreen';

const IMPORTS_PATH = '/admin/imports';
const IMPORT_PATH = `${IMPORTS_PATH}/import-1`;
const CONFIRM_LABEL = 'Import 2 owners and 3 pets';

function buildImport(overrides: Partial<OwnerImport> = {}): OwnerImport {
  return {
    id: 'import-1',
    fileName: 'customers.csv',
    rowCount: 3,
    dateOrder: null,
    weightUnit: null,
    status: 'ready',
    progressPercent: 100,
    errorCode: null,
    errorMessage: null,
    report: {
      usedColumns: [],
      unusedColumns: [],
      newOwnerCount: 2,
      existingOwnerCount: 0,
      newPetCount: 3,
      existingPetCount: 0,
      sampleOwners: [],
      skippedRowCount: 0,
      skippedRows: [],
      notices: [],
    },
    ...overrides,
  };
}

async function chooseFile(sizeBytes = 100) {
  const file = {
    name: 'customers.csv',
    sizeBytes,
    uri: 'file:///c.csv',
    formPart: new Blob(),
    remove: jest.fn(),
  };
  await renderScreen(OwnerImportScreen, {
    session: adminSession,
    adapters: { pickCsvFile: async () => file },
  });
  await pressControl('Choose a CSV file');
  return file;
}

async function startImport(polledImport: OwnerImport) {
  mockApi.onPost(IMPORTS_PATH).reply(201, buildImport());
  mockApi
    .onPost(`${IMPORT_PATH}/confirm`)
    .reply(202, buildImport({ status: 'importing', progressPercent: 0 }));
  mockApi.onGet(IMPORT_PATH).reply(200, polledImport);
  await chooseFile();
  await pressControl(CONFIRM_LABEL);
}

test('a file over 20 MB is removed without being uploaded', async () => {
  const file = await chooseFile(20 * 1024 * 1024 + 1);

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
  expect(file.remove).toHaveBeenCalled();
});

test.each([201, 500])('the temporary file is removed after a response with status %i', async (status) => {
  mockApi.onPost(IMPORTS_PATH).reply(status, buildImport());

  const file = await chooseFile();

  await waitFor(() => expect(file.remove).toHaveBeenCalled());
});

test('the chosen weight unit is sent with a new preview', async () => {
  mockApi
    .onPost(IMPORTS_PATH)
    .reply(201, buildImport({ status: 'preview_failed', errorCode: 'weight_unit_required' }));
  mockApi.onPost(`${IMPORT_PATH}/preview`).reply(202, buildImport({ status: 'previewing' }));
  mockApi.onGet(IMPORT_PATH).reply(200, buildImport({ weightUnit: 'kg' }));
  await chooseFile();

  await pressControl(/Kilograms/, 'radio');
  await pressControl('Show the preview');

  await screen.findByText(CONFIRM_LABEL);
  expect(getSentBodies('post', `${IMPORT_PATH}/preview`)).toEqual([{ weightUnit: 'kg' }]);
});

test("the progress bar shows the server's progress", async () => {
  await startImport(buildImport({ status: 'importing', progressPercent: 40 }));

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('a running import keeps the session from becoming idle', async () => {
  await startImport(buildImport({ status: 'importing', progressPercent: 40 }));
  await screen.findByText('40%');

  useIdleStore.setState({ lastActivityAt: Date.now() - 60_000 });

  await waitFor(() => expect(getIdleDurationMs()).toBeLessThan(60_000));
});

test('an interrupted import can be started again', async () => {
  await startImport(buildImport({ status: 'import_failed', errorCode: 'interrupted' }));
  await screen.findByText("The import didn't finish");
  mockApi.onGet(IMPORT_PATH).reply(200, buildImport({ status: 'completed' }));

  await pressControl('Try again');

  expect(await screen.findByText('2 owners and 3 pets added')).toBeOnTheScreen();
});

test('leaving the preview deletes the file from the server', async () => {
  mockApi.onPost(IMPORTS_PATH).reply(201, buildImport());
  await chooseFile();
  await screen.findByText(CONFIRM_LABEL);
  mockApi.resetHistory();

  await pressControl('Back');

  await waitFor(() => expect(mockApi.history.delete).toMatchObject([{ url: IMPORT_PATH }]));
});
