import { isKnownProfile } from './account.js';
import { connectorBody, paymentBody, profileBody, refundBody } from './bodies.js';
import { notFound } from './errors.js';
import { cancelPayment, capturePayment, createPayment, retrievePayment } from './payments.js';
import { createRefund, findRefund } from './refunds.js';

/** The eight calls of the API. `answer` takes the gateway and `{ id, body, sync, locale, fault }`. */
export const CALLS = [
  {
    operation: 'profile',
    method: 'GET',
    url: '/account/:merchantId/business_profile/:id',
    answer({ profiles, webhooks }, { id }) {
      if (!isKnownProfile(id)) throw notFound('profile');
      profiles.add(id);
      return profileBody(id, webhooks.url());
    },
  },
  {
    operation: 'connectors',
    method: 'GET',
    url: '/account/:merchantId/connectors',
    // Any `pro_` name is a profile, so the list can hold only those that a call has named.
    answer: ({ profiles }, { fault }) =>
      [...profiles].map((id) => connectorBody(id, fault === 'no_connector')),
  },
  {
    operation: 'create',
    method: 'POST',
    url: '/payments',
    answer: (gateway, call) => paymentBody(createPayment(gateway, call)),
  },
  {
    operation: 'retrieve',
    method: 'GET',
    url: '/payments/:id',
    answer: (gateway, call) => paymentBody(retrievePayment(gateway, call)),
  },
  {
    operation: 'capture',
    method: 'POST',
    url: '/payments/:id/capture',
    answer: (gateway, call) => paymentBody(capturePayment(gateway, call)),
  },
  {
    operation: 'cancel',
    method: 'POST',
    url: '/payments/:id/cancel',
    answer: (gateway, call) => paymentBody(cancelPayment(gateway, call)),
  },
  {
    operation: 'refund',
    method: 'POST',
    url: '/refunds',
    answer: (gateway, call) => refundBody(createRefund(gateway, call)),
  },
  {
    operation: 'retrieve_refund',
    method: 'GET',
    url: '/refunds/:id',
    answer: (gateway, { id }) => refundBody(findRefund(gateway, id)),
  },
];
