import { translator } from '../../../locales/index.js';
import { readOrder } from '../read-orders.js';

const about = (kind) => async (services, details, language) => {
  const { establishment } = await readOrder(services, details.orderId);
  const subject = translator(language)(`mail.${kind}.subject`, { name: establishment.name });
  return { subject, text: subject };
};

export const bookingMails = {
  order_confirmed: about('confirmed'),
  bookings_cancelled: about('cancelled'),
};
