import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ESTABLISHMENT } from './beach';
import { PROFILE, openApp } from './openApp';

const POST = { establishmentId: 'maestrale', establishmentName: ESTABLISHMENT.name, role: 'staff' };

export const openScanner = (mode, routes) =>
  openApp({
    link: `manage/maestrale/scan/${mode}`,
    routes: {
      'GET /me': () => ({ ...PROFILE, roles: [POST] }),
      'GET /establishments/maestrale': () => ESTABLISHMENT,
      ...routes,
    },
  });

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
