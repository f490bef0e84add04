import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const handlers = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

/** Android's Back. Resolves to false when nothing took it, so that the app would have closed. */
export const pressBack = () =>
  act(async () => [...handlers].reverse().some((handler) => handler()));
