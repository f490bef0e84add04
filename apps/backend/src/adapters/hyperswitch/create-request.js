import { CURRENCY } from '@battigia/rules';
import { colors } from '@battigia/theme';

const MIN_SESSION_SECONDS = 60;
const MAX_TEXT_LENGTH = 255;
const SQL_PHRASES = /drop table|insert into|union select/gi;

/** The gateway refuses page text that looks like HTML, script or SQL, so only words are kept. */
function pageText(text) {
  return text
    .replaceAll("'", '’')
    .replace(/([^\p{L}\p{M}\p{N}’&.,·-]|\p{Variation_Selector})+/gu, ' ')
    .replace(/-{2,}/g, '-')
    .replace(SQL_PHRASES, (phrase) => phrase.replace(' ', '·'))
    .slice(0, MAX_TEXT_LENGTH)
    .trim();
}

/** Authorise only, by card, with 3-D Secure, and with no field that could add a charge. */
export function createRequest(payment) {
  return {
    payment_id: payment.id,
    profile_id: payment.payoutAccount,
    amount: payment.amountCents,
    currency: CURRENCY,
    confirm: false,
    capture_method: 'manual',
    authentication_type: 'three_ds',
    allowed_payment_method_types: ['credit', 'debit'],
    payment_link: true,
    session_expiry: Math.max(MIN_SESSION_SECONDS, payment.secondsToPay),
    return_url: payment.returnUrl,
    description: pageText(payment.description),
    metadata: { order_id: payment.orderId },
    payment_link_config: {
      seller_name: pageText(payment.sellerName) || undefined,
      theme: colors.sea,
      payment_button_colour: colors.sun,
      payment_button_text_colour: colors.deep,
      display_sdk_only: true,
      hide_card_nickname_field: true,
      // The status screen would announce success on a mere authorisation.
      skip_status_screen: true,
    },
  };
}
