export { DayCloseScreen } from '../features/day-close/DayCloseScreen';
export { MoveBookingScreen } from '../features/desk-booking/MoveBookingScreen';
export { DeskSaleScreen } from '../features/desk-sale/DeskSaleScreen';
export { ManageScreen } from '../features/manage/ManageScreen';
export { RequestsScreen } from '../features/requests/RequestsScreen';
export { ScannerScreen } from '../features/scanner/ScannerScreen';
