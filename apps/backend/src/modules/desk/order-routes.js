import { reasonField } from '@battigia/rules';
import { z } from 'zod';
import { inTransaction } from '../../db/database.js';
import { idField, idParams } from '../../http/shapes.js';
import { bookingIdsField } from '../bookings/shapes.js';
import { cancelAtDesk, moveAtDesk } from './change-bookings.js';
import { markArrivals } from './check-in.js';
import { handBack } from './hand-back.js';
import { readOrderSheet } from './read-order-sheet.js';
import { takePayment } from './sell-at-desk.js';
import { orderSheet, tillWay } from './shapes.js';

const SHEET = '/establishments/:establishmentId/orders/:orderId';

// Each is safe to repeat, and answers with the sheet as it then is.
const CHANGES = {
  arrivals: {
    summary: 'Check bookings in without a code, or undo their check-in',
    audience: 'staff',
    body: z.object({ bookingIds: bookingIdsField, arrived: z.boolean() }),
    change: markArrivals,
  },
  payment: {
    summary: 'Mark a pay-later sale as paid',
    audience: 'staff',
    body: z.object({ paidWith: tillWay }),
    change: takePayment,
  },
  move: {
    summary: 'Move bookings to another spot, keeping their price and code',
    audience: 'manager',
    body: z.object({ bookingIds: bookingIdsField, spotId: idField }),
    change: moveAtDesk,
  },
  cancel: {
    summary: 'Cancel and refund bookings, whatever their deadline',
    audience: 'manager',
    body: z.object({ bookingIds: bookingIdsField, reason: reasonField }),
    change: cancelAtDesk,
  },
  'hand-back': {
    summary: 'Record that the refund of a cancelled desk sale has left the till',
    audience: 'staff',
    body: z.object({ bookingIds: bookingIdsField, paidWith: tillWay }),
    change: handBack,
  },
};

export async function deskOrderRoutes(app, { services }) {
  const sheetSchema = {
    params: idParams('establishmentId', 'orderId'),
    response: { 200: orderSheet },
  };

  app.get(SHEET, {
    config: { audience: 'staff' },
    schema: { ...sheetSchema, summary: 'Read a sale with its history' },
    handler: ({ staff, params }) => readOrderSheet(services, staff, params.orderId),
  });

  for (const [path, { audience, change, ...schema }] of Object.entries(CHANGES)) {
    app.post(`${SHEET}/${path}`, {
      config: { audience },
      schema: { ...sheetSchema, ...schema },
      async handler({ staff, params, body }) {
        await inTransaction(services, (tx) => change(tx, staff, params.orderId, body));
        return readOrderSheet(services, staff, params.orderId);
      },
    });
  }
}
