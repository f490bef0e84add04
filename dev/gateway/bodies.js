import { CONNECTOR, MERCHANT_ID, WEBHOOK_KEY } from './account.js';

export function paymentBody(payment) {
  return {
    payment_id: payment.id,
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    profile_id: payment.profileId,
    status: payment.status,
    capture_method: payment.captureMethod,
    authentication_type: payment.authenticationType,
    amount: payment.amountCents,
    net_amount: payment.netCents,
    currency: payment.currency,
    amount_capturable: payment.reservedCents,
    amount_received: payment.capturedCents || null,
    payment_method: payment.hasCard ? 'card' : null,
    connector: payment.hasCard ? CONNECTOR : null,
    attempt_count: 1,
    description: payment.description,
    metadata: payment.metadata,
    return_url: payment.returnUrl,
    ...errorFields(payment),
    refunds: payment.refunds.length > 0 ? payment.refunds.map(refundBody) : null,
    created: payment.createdAt.toISOString(),
    expires_on: payment.expiresAt.toISOString(),
    payment_link: payment.link && {
      link: payment.link.url,
      secure_link: null,
      payment_link_id: payment.link.id,
    },
  };
}

export function refundBody(refund) {
  return {
    refund_id: refund.id,
    payment_id: refund.payment.id,
    amount: refund.amountCents,
    currency: refund.payment.currency,
    status: refund.status,
    reason: refund.reason,
    connector: CONNECTOR,
    profile_id: refund.payment.profileId,
    ...errorFields(refund),
  };
}

function errorFields({ error }) {
  return { error_code: error?.code ?? null, error_message: error?.message ?? null };
}

export function disputeBody(payment, openedAt) {
  return {
    dispute_id: `dp_${payment.id}`,
    payment_id: payment.id,
    attempt_id: `${payment.id}_1`,
    amount: String(payment.capturedCents),
    currency: payment.currency,
    dispute_stage: 'dispute',
    dispute_status: 'dispute_opened',
    connector: CONNECTOR,
    connector_status: 'needs_response',
    connector_dispute_id: `du_${payment.id}`,
    created_at: openedAt.toISOString(),
    is_already_refunded: false,
  };
}

export function profileBody(profileId, webhookUrl) {
  return {
    merchant_id: MERCHANT_ID,
    profile_id: profileId,
    profile_name: profileId,
    enable_payment_response_hash: true,
    payment_response_hash_key: WEBHOOK_KEY,
    webhook_details: {
      webhook_url: webhookUrl,
      payment_statuses_enabled: [],
      refund_statuses_enabled: [],
    },
    is_manual_retry_enabled: null,
    redirect_to_merchant_with_http_post: false,
    is_tax_connector_enabled: false,
    is_network_tokenization_enabled: false,
    is_auto_retries_enabled: false,
    is_click_to_pay_enabled: false,
    is_clear_pan_retries_enabled: false,
    force_3ds_challenge: false,
    is_pre_network_tokenization_enabled: false,
  };
}

export function connectorBody(profileId, disabled) {
  const types = ['credit', 'debit'].map((type) => ({ payment_method_type: type }));
  return {
    merchant_connector_id: `mca_${profileId}`,
    profile_id: profileId,
    connector_type: 'payment_processor',
    connector_name: CONNECTOR,
    status: 'active',
    disabled,
    payment_methods_enabled: [{ payment_method: 'card', payment_method_types: types }],
  };
}
