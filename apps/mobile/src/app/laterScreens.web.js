import { whenNeeded } from '../ui/whenNeeded';

// What two chunks share is loaded at the start, so all of the staff's screens come in one.
const staffScreen = (name) => whenNeeded(() => import('./staffScreens'), name);

export const DayCloseScreen = staffScreen('DayCloseScreen');
export const DeskSaleScreen = staffScreen('DeskSaleScreen');
export const ManageScreen = staffScreen('ManageScreen');
export const MoveBookingScreen = staffScreen('MoveBookingScreen');
export const RequestsScreen = staffScreen('RequestsScreen');
export const ScannerScreen = staffScreen('ScannerScreen');

// It alone needs the gesture library.
export const FavouritesScreen = whenNeeded(
  () => import('../features/favourites/FavouritesScreen'),
  'FavouritesScreen',
);
