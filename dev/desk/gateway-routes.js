import { z } from 'zod';
import { FAULTS } from '../gateway/index.js';

const OPERATIONS = [...new Set(FAULTS.map(({ operation }) => operation))];

const faultsOf = (operation) =>
  FAULTS.filter((known) => known.operation === operation).map(({ fault }) => fault);

const faultBody = z.discriminatedUnion(
  'operation',
  OPERATIONS.map((operation) =>
    z.object({
      operation: z.literal(operation),
      fault: z.enum(faultsOf(operation)),
      times: z.int().min(1).default(1),
      delayMs: z.int().min(0).optional(),
    }),
  ),
);

const url = z.url('must be the address of a card page');

const cardBody = z.object({
  url,
  number: z.string().regex(/^(\d ?){12,19}$/, 'must be a card number'),
});

const challengeBody = z.object({ url, passed: z.boolean() });

export async function gatewayRoutes(desk, { gateway }) {
  desk.get('/gateway/payments', () => gateway.payments());

  desk.post('/gateway/card', { schema: { body: cardBody } }, ({ body }) => gateway.enterCard(body));

  desk.post('/gateway/challenge', { schema: { body: challengeBody } }, ({ body }) =>
    gateway.finishChallenge(body),
  );

  desk.post('/gateway/faults', { schema: { body: faultBody } }, ({ body }) => {
    gateway.addFault(body);
    return gateway.faults();
  });

  desk.delete('/gateway/faults', () => {
    gateway.clearFaults();
    return gateway.faults();
  });
}
