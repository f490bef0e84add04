function takesCards(connector) {
  const cards = connector.payment_methods_enabled?.find((kind) => kind.payment_method === 'card');
  const types = cards?.payment_method_types?.map((type) => type.payment_method_type) ?? [];
  return (
    connector.connector_type === 'payment_processor' &&
    connector.status === 'active' &&
    !connector.disabled &&
    types.includes('credit') &&
    types.includes('debit')
  );
}

/** A payout account is a business profile. No single field says that it can take payments. */
export async function findPayoutFlaw(client, config, profileId) {
  const account = `/account/${encodeURIComponent(config.gatewayMerchantId)}`;
  const profile = await client.find(`${account}/business_profile/${encodeURIComponent(profileId)}`);
  if (!profile) return 'unknown';
  if (!profile.webhook_details?.webhook_url) return 'no_webhook';
  if (profile.payment_response_hash_key !== config.gatewayWebhookKey) return 'other_webhook_key';
  if (profile.is_manual_retry_enabled) return 'manual_retry';

  const connectors = (await client.find(`${account}/connectors`)) ?? [];
  const own = connectors.filter((connector) => connector.profile_id === profileId);
  return own.some(takesCards) ? null : 'no_card_connector';
}
