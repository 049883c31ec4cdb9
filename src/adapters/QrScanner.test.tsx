import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { QrScanner } from './QrScanner';

function renderScanner() {
  const props = { onScan: jest.fn(), onError: jest.fn() };
  render(<QrScanner {...props} />);
  return { ...props, camera: screen.UNSAFE_getByType(CameraView) };
}

it('scans only QR codes, with the front camera', () => {
  const { camera } = renderScanner();

  expect(camera.props).toMatchObject({ facing: 'front', barcodeScannerSettings: { barcodeTypes: ['qr'] } });
});

it('reports the text of a code', () => {
  const { camera, onScan } = renderScanner();

  fireEvent(camera, 'barcodeScanned', { type: 'qr', data: 'badge-token' });

  expect(onScan).toHaveBeenCalledWith('badge-token');
});

it('reports a camera that cannot start', () => {
  const { camera, onError } = renderScanner();

  fireEvent(camera, 'mountError', { message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledTimes(1);
});
