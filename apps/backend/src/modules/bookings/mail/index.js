import { cancellationMail } from './cancellation.js';
import { confirmationMail } from './confirmation.js';

export const bookingMails = {
  order_confirmed: confirmationMail,
  bookings_cancelled: cancellationMail,
};
