import { book, ok, signIn } from '@battigia/dev/scenario.js';
import { addDays, datesFrom } from '@battigia/rules';

/** Has the server send one e-mail of each kind, and gives their pages by name. */
export async function collectMails({ stack, offer, people, beach }, language) {
  const guest = await signIn(stack, { language });
  const pages = {};

  async function keepNewest(name) {
    await stack.app.jobs.drain();
    const [{ html, attachments }] = stack.inbox.list(guest.email);
    pages[name] = html.replaceAll(/cid:([^"]+)/g, (_, wanted) => {
      const { contentType, content } = attachments.find(({ cid }) => cid === wanted);
      return `data:${contentType};base64,${content.toString('base64')}`;
    });
  }

  await ok(guest.post('/auth/code', { email: guest.email }, { 'accept-language': language }));
  await keepNewest('code');

  const order = await book(stack, guest, ...(await offer('C4', 30)));
  await keepNewest('confirmed');

  const [{ id: spotId }] = await offer('D5', 30);
  const move = { bookingIds: [order.bookings[0].id], spotId };
  await ok(people.manager.post(`/establishments/${beach}/orders/${order.id}/move`, move));
  await keepNewest('moved');

  await ok(guest.post(`/orders/${order.id}/cancel`, {}));
  await keepNewest('cancelled');

  const [spot, firstDay] = await offer('C4', 32);
  const stay = await book(stack, guest, spot, datesFrom(firstDay, addDays(firstDay, 2)));
  await keepNewest('confirmed-stay');

  const storm = { bookingIds: [stay.bookings[0].id], reason: 'Libeccio' };
  await ok(people.manager.post(`/establishments/${beach}/orders/${stay.id}/cancel`, storm));
  await keepNewest('cancelled-by-beach');
  await ok(guest.post(`/orders/${stay.id}/cancel`, {}));
  return pages;
}
