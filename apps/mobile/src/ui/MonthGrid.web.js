import { whenNeeded } from './whenNeeded';

// The library brings lodash and moment with it.
export const MonthGrid = whenNeeded(() => import('react-native-calendars'), 'Calendar');
