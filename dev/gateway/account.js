import { createHmac } from 'node:crypto';

export const MERCHANT_ID = 'battigia';
export const API_KEY = 'stand-in-gateway-api-key';
export const WEBHOOK_KEY = 'stand-in-gateway-webhook-key';
export const CONNECTOR = 'stripe';

export function isKnownProfile(profileId) {
  return profileId.startsWith('pro_');
}

export function sign(text, key = WEBHOOK_KEY) {
  return createHmac('sha512', key).update(text).digest('hex');
}
