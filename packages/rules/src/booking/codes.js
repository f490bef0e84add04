export const SIGN_IN_CODE_LENGTH = 6;

export const SHORT_CODE_LENGTH = 6;

// No 0, 1, I, L or O: they are mistaken for each other when read off a phone in the sun.
export const SHORT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

// Capitals, digits and colons fit the QR code's compact mode, which draws larger squares.
const QR_PREFIXES = { booking: 'BATTIGIA:B:', credit: 'BATTIGIA:C:' };

const CODE = new RegExp(`^(BATTIGIA:[BC]:)?([A-Z0-9]{${SHORT_CODE_LENGTH}})([A-Z0-9]{0,64})$`);

export function qrText(kind, { shortCode, qrToken }) {
  return QR_PREFIXES[kind] + shortCode + qrToken;
}

/** A scanned QR text or a short code as people type it. Null for anything else. */
export function readCode(text) {
  const [, prefix, shortCode, qrToken] = CODE.exec(text.replace(/[\s-]/g, '').toUpperCase()) ?? [];
  if (!shortCode || Boolean(prefix) !== Boolean(qrToken)) return null;
  if (!prefix) return { kind: 'short', shortCode };
  return { kind: prefix === QR_PREFIXES.credit ? 'credit' : 'booking', shortCode, qrToken };
}

/** `K7M4QX` as it is shown and read aloud: `K7M 4QX`. */
export function formatShortCode(shortCode) {
  return `${shortCode.slice(0, 3)} ${shortCode.slice(3)}`;
}
