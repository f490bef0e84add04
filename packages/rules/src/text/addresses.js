/** `Lungomare 48, Viareggio`. */
export function fullAddress({ address, town }) {
  return `${address}, ${town}`;
}

/** The link that calls a number, however it was written. */
export function dialLink(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}
