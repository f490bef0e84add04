import { cancellationMail } from './cancellation.js';
import { confirmationMail } from './confirmation.js';
import { moveMail } from './move.js';

export const bookingMails = {
  order_confirmed: confirmationMail,
  bookings_cancelled: cancellationMail,
  bookings_moved: moveMail,
};
