/** The SMS interface on an e-mail-to-SMS gateway. Without its address there are no SMS codes. */
export function createMailToSms({ smsAddressTemplate }, mail) {
  if (!smsAddressTemplate) return undefined;
  return {
    /** `to` is an international number such as +393471234567. */
    send: ({ to, text }) =>
      mail.send({ to: smsAddressTemplate.replace('{number}', to.slice(1)), text }),
  };
}
