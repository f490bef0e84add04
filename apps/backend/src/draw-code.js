import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@battigia/rules';
import { customAlphabet } from 'nanoid';

// About 128 bits.
const QR_TOKEN_LENGTH = 26;

const draw = customAlphabet(SHORT_CODE_ALPHABET);

/** The short code that staff can type, and the unguessable token that the QR code adds to it. */
export function drawCode() {
  return { shortCode: draw(SHORT_CODE_LENGTH), qrToken: draw(QR_TOKEN_LENGTH) };
}
