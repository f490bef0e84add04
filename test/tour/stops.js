import { newAddress } from '../support/steps.js';
import { officeRouteOf } from './office-stops.js';

const EVERY_STATE = ['empty', 'failed', 'offline'];
const TROUBLES = ['failed', 'offline'];

/**
 * Every screen and page, by who opens it. A stop is `[name, path, { press, states }]`.
 *
 * - `press` lists controls to press in turn, each by the key of its text or by a pattern.
 *   One that is no button comes as `[control, role]`.
 * - `sheet` is the text of a CSV file to upload.
 * - `code` names one of the demo's codes, to be typed into the scanner.
 * - `answer` is the key of a field's label, and what to send in it.
 * - `scrollTo` is the key of a text to bring to the top.
 * - `states` shows it again: `empty` to a new account, `failed` with a failing server, `offline`,
 *   or `filming` with a camera.
 */
const routeOf = ({ beach, quietDay, spot, stay, pastStay, unrefunded, subscription, sale }) => ({
  app: {
    nobody: [
      ['sign-in', ''],
      ['sign-in-mistake', '', { press: ['signIn.sendCode'] }],
      ['sign-in-by-sms', '', { press: ['signIn.switchTo.phone'] }],
    ],
    stranger: [['sign-in-code', '', { answer: ['signIn.email', newAddress()] }]],
    nameless: [['first-name', '']],
    traveller: [
      ['explore', '', { states: TROUBLES }],
      ['explore-no-match', '?q=zzzz'],
      ['explore-dates', '', { press: ['explore.filter.today'] }],
      ['explore-amenities', '', { press: ['explore.amenities.filter'] }],
      ['explore-map', '?view=map'],
      ['explore-pin', '?view=map&q=ponentino', { press: [/^Bagno Ponentino/] }],
      ['beach', `beach/${beach}`, { states: TROUBLES }],
      ['beach-dates', `beach/${beach}`, { press: ['common.pickDate'] }],
      ['beach-about', `beach/${beach}`, { scrollTo: 'establishment.about' }],
      ['summary-broken', `beach/${beach}/book`],
      ['summary', `beach/${beach}/book?${spot}`, { states: TROUBLES }],
      ['summary-days', `beach/${beach}/book?${spot}`, { press: ['booking.days.action_one'] }],
      ['summary-spots', `beach/${beach}/book/spots?${spot}`],
      ['bookings', 'bookings', { states: EVERY_STATE }],
      ['pass', `bookings/${stay}`, { states: TROUBLES }],
      ['pass-cancel', `bookings/${stay}`, { press: ['pass.cancel.action_other'] }],
      ['pass-receipt', `bookings/${stay}`, { scrollTo: 'pass.addToCalendar' }],
      ['pass-over', `bookings/${pastStay}`],
      ['favourites', 'favourites', { states: EVERY_STATE }],
      ['profile', 'profile', { states: ['offline'] }],
      ['profile-language', 'profile', { press: ['profile.language.title'] }],
      ['profile-end', 'profile', { scrollTo: 'profile.signOut' }],
      ['profile-everywhere', 'profile', { press: ['profile.everywhere.title'] }],
      ['profile-name', 'profile', { press: ['profile.editName'] }],
      ['profile-phone', 'profile/phone'],
      ['profile-delete', 'profile/delete', { states: ['failed'] }],
    ],
    payer: [
      ['payment-under-way', 'bookings'],
      ['payment', 'bookings', { press: ['payment.resume'] }],
    ],
    unlucky: [
      ['pass-unrefunded', `bookings/${unrefunded}`, { scrollTo: 'bookings.refund.failed' }],
      ['subscriptions-rejected', 'subscriptions'],
      ['subscriptions-withdraw', 'subscriptions', { press: ['subscriptions.withdraw.action'] }],
      ['manage-no-role', `manage/${beach}/sell`],
    ],
    subscriber: [
      ['subscriptions', 'subscriptions', { states: EVERY_STATE }],
      ['register', 'subscriptions/request'],
      ['calendar', `subscriptions/${subscription}`, { states: TROUBLES }],
      ['calendar-period', `subscriptions/${subscription}`, { press: ['calendar.period.title'] }],
      ['credit', `subscriptions/${subscription}/credit`, { states: TROUBLES }],
      ['credit-code', `subscriptions/${subscription}`, { press: ['credit.showQr'] }],
      ['notifications', 'notifications', { states: EVERY_STATE }],
      ['register-details', 'subscriptions/request', { press: [/^Bagno/] }],
    ],
    manager: [
      ['manage', 'manage', { states: TROUBLES }],
      ['profile-hand-over', 'profile/delete'],
      ['manage-list', 'manage', { scrollTo: 'manage.list.today' }],
      ['manage-quiet-day', `manage?date=${quietDay}`],
      ['manage-plan', 'manage', { press: ['manage.show.plan'] }],
      ['manage-spot', 'manage', { press: ['manage.show.plan', /^A1,/] }],
      ['manage-search', 'manage', { press: ['manage.search.open'] }],
      ['manage-booking', `manage?orderId=${sale.orderId}`],
      ['manage-cancel', `manage?orderId=${sale.orderId}`, { press: ['desk.cancel.action'] }],
      ['manage-move', `manage/${beach}/move/${sale.orderId}?bookingId=${sale.id}`],
      ['requests', `manage/${beach}/requests`, { states: ['failed'] }],
      ['requests-reject', `manage/${beach}/requests`, { press: ['requests.reject'] }],
      ['sell', `manage/${beach}/sell`],
      ['sell-details', `manage/${beach}/sell`, { press: [/^C4,/] }],
      ['day-close', `manage/${beach}/close`, { states: ['failed'] }],
      ['check-in', `manage/${beach}/scan/check-in`, { states: ['offline', 'filming'] }],
      ['redeem-typed', `manage/${beach}/scan/redeem`, { press: ['scanner.typed.title'] }],
      ['redeem-amount', `manage/${beach}/scan/redeem`, { code: 'credit' }],
      ['check-in-refused', `manage/${beach}/scan/check-in`, { code: 'laterPass' }],
      ['redeem-refused', `manage/${beach}/scan/redeem`, { code: 'unknown' }],
      ['check-in-done', `manage/${beach}/scan/check-in`, { code: 'unpaidPass' }],
      [
        'redeem-done',
        `manage/${beach}/scan/redeem`,
        { code: 'credit', answer: ['redeem.amount', '1'] },
      ],
    ],
  },
});

export const stopsOf = (demo) =>
  Object.entries({ ...routeOf(demo), office: officeRouteOf(demo) }).flatMap(([site, people]) =>
    Object.entries(people).flatMap(([person, stops]) =>
      stops.map(([name, path, more]) => ({ site, person, name, path, ...more })),
    ),
  );
