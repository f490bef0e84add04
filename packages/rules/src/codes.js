export const SIGN_IN_CODE_LENGTH = 6;

export const SHORT_CODE_LENGTH = 6;

// No 0, 1, I, L or O: they are mistaken for each other when read off a phone in the sun.
export const SHORT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

// Capitals, digits and colons fit the QR code's compact mode, which draws larger squares.
const BOOKING_QR_PREFIX = 'BATTIGIA:B:';

export function bookingQr(token) {
  return BOOKING_QR_PREFIX + token;
}

/** `K7M4QX` as it is shown and read aloud: `K7M 4QX`. */
export function formatShortCode(shortCode) {
  return `${shortCode.slice(0, 3)} ${shortCode.slice(3)}`;
}
