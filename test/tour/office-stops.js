const SHEET = `Abbonati 2026

Cognome;Nome;Ombrellone;E-mail;Dal;Al
Rè;Niccolò;c 4;niccolo@battigia.test;1/8/26;31/8/26
Neri;Anna;Z9;;;
Cantù;Mosè;D5;;;`;

const FAILED = { states: ['failed'] };
const pressing = (...press) => ({ press });
const tab = (name) => [name, 'tab'];

/** The back office's stops, in the form that `stops.js` describes. */
export const officeRouteOf = ({ beach, quietDay, stormyDay, subscription, sale }) => {
  const guest = new RegExp(`^${sale.spotLabel},`);
  const closedDay = `bookings/close?date=${stormyDay}`;
  const subscriber = `subscriptions/${subscription}`;
  const beachStops = [
    ['today', 'today', { states: ['failed', 'offline', 'printed'] }],
    ['today-quiet', `today?date=${quietDay}`],
    ['today-closed', `today?date=${stormyDay}`],
    ['today-booking', 'today', pressing(guest)],
    ['today-move', 'today', pressing(guest, 'desk.move.open')],
    ['today-cancel', 'today', pressing(guest, 'desk.cancel.action')],
    ['today-sell', 'today', pressing('desk.sale.title')],
    ['today-redeem', 'today', pressing('manage.redeem')],
    ['bookings', 'bookings', FAILED],
    ['bookings-no-match', 'bookings?q=zzzz'],
    ['bookings-spots', 'bookings?view=spots'],
    ['close-day', 'bookings/close'],
    ['close-day-ask', 'bookings/close', pressing('closure.thisDay')],
    ['closed-day', closedDay],
    ['closed-day-owed', closedDay, pressing(/Sara Galli/)],
    ['subscriptions', 'subscriptions', FAILED],
    ['subscriptions-add', 'subscriptions', pressing('subscriptions.add.title')],
    ['subscriptions-request', 'subscriptions', pressing('subscriptions.request.review')],
    ['subscriptions-renew', 'subscriptions', pressing('subscriptions.renew.open')],
    ['subscriber', subscriber],
    ['subscriber-period', subscriber, pressing('subscriptions.period.title')],
    ['subscriber-redeem', subscriber, pressing('subscriptions.redeem.title')],
    ['import', 'subscriptions/import'],
    ['import-preview', 'subscriptions/import', { sheet: SHEET }],
    ['layout', 'layout'],
    ['layout-spot', 'layout', pressing([/^A2,/, 'gridcell'])],
    ['layout-online', 'layout', pressing(tab('layout.tabs.online'))],
    ['layout-blocks', 'layout', pressing(tab('layout.tabs.blocks'))],
    ['prices', 'prices'],
    ['prices-period', 'prices', pressing('prices.addPeriod')],
    ['takings', 'takings', FAILED],
    ['takings-export', 'takings', pressing('takings.export.open')],
    ['establishment', 'establishment'],
    ['staff', 'staff'],
    ['staff-add', 'staff', pressing('staff.add')],
  ];

  return {
    nobody: [['sign-in', '']],
    nameless: [['first-name', '']],
    newcomer: [['join', 'join']],
    manager: beachStops.map(([name, path, more]) => [name, `${beach}/${path}`, more]),
    operator: [
      ['network', 'network'],
      ['network-approve', 'network', pressing('network.approve.waiting.action')],
      ['network-payments', 'network/payments'],
    ],
  };
};
