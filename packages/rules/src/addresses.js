/** `Lungomare 48, Viareggio`. */
export function fullAddress({ address, town }) {
  return `${address}, ${town}`;
}
