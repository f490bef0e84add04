import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from './openApp';
import { startServer } from './server';

export const openScanner = (mode, routes) =>
  openApp({ server: startServer('staff'), link: `manage/ponentino/scan/${mode}`, routes });

export const findCamera = () => waitFor(() => screen.UNSAFE_getByType('CameraView'));

export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Keeps the codes before the camera, which reports each of them twice a second. */
export async function holdUp(codes, seconds = 2) {
  const camera = await findCamera();
  for (let frame = 0; frame < 2 * seconds; frame += 1) {
    for (const data of [codes].flat()) fireEvent(camera, 'barcodeScanned', { data });
    await pass(500);
  }
}
