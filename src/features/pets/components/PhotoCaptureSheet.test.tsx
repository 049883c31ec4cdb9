import { screen } from '@testing-library/react-native';

import { buildApiError, fakePhoto, mockApi, pressControl, renderScreen } from '@/testing';

import { PhotoCaptureSheet } from './PhotoCaptureSheet';

beforeEach(async () => {
  await renderScreen(() => (
    <PhotoCaptureSheet kind="portrait" onClose={jest.fn()} petId="pet-1" title="Pet photo" />
  ));
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Use photo' });
});

test('a retaken photo is deleted from the device', async () => {
  await pressControl('Retake');

  await screen.findByRole('button', { name: 'Take photo' });
  expect(fakePhoto.remove).toHaveBeenCalledTimes(1);
});

test('the photo is deleted from the device when the session ends', () => {
  screen.unmount();

  expect(fakePhoto.remove).toHaveBeenCalledTimes(1);
});

test('a refused upload shows the reason and keeps the photo', async () => {
  mockApi.onPost().reply(413, buildApiError('photo_too_large', 'That photo is too large.'));

  await pressControl('Use photo');

  expect(await screen.findByText('That photo is too large.')).toBeOnTheScreen();
  expect(fakePhoto.remove).not.toHaveBeenCalled();
});
