import { colors } from '@battigia/theme';
import QRCode from 'qrcode';
import { lines, renderHtml } from './render.js';

// A block is a piece of an e-mail in both its forms, with any files it needs:
// { html, text, attachments }.

const TONES = {
  ok: { ground: colors.okSoft, ink: colors.ok },
  sun: { ground: colors.sunSoft, ink: colors.sunInk },
  danger: { ground: colors.dangerSoft, ink: colors.danger },
};

const QR_STYLE = {
  scale: 8,
  // With a white margin of its own, it scans even where a mail program darkens the page.
  margin: 4,
  color: { dark: colors.deep, light: colors.white },
  // By default the encoder tries every PNG filter on every line, which holds up other requests.
  rendererOpts: { filterType: 2 },
};

export function heading(title, ...notes) {
  return { html: renderHtml('heading', { title, notes }), text: lines(title, ...notes) };
}

export function smallPrint(...notes) {
  return { html: renderHtml('small-print', { notes }), text: lines(...notes) };
}

export function largeCode(code, note) {
  return { html: renderHtml('large-code', { code, note }), text: lines(code, note) };
}

export function button(label, url) {
  return { html: renderHtml('button', { label, url }), text: lines(`${label}:`, url) };
}

export function notice(tone, title, ...sentences) {
  return {
    html: renderHtml('notice', { ...TONES[tone], title, sentences }),
    text: lines(title, ...sentences),
  };
}

/** Each row is `{ label, amount, note?, isGoodNews? }`, and the total is `{ label, amount }`. */
export function amounts(rows, total) {
  const asText = ({ label, note, amount }) => `${label}${note ? ` (${note})` : ''}: ${amount}`;
  return {
    html: renderHtml('amounts', { rows, total }),
    text: lines(...[...rows, total].map(asText)),
  };
}

/** Each card is `{ id, title, subtitle, notes, qr, qrLabel, code, codeLabel }`. */
export async function qrCards(cards) {
  const asText = ({ title, subtitle, notes, code, codeLabel }) =>
    lines(title, subtitle, ...notes, `${codeLabel}: ${code}`);
  const asPicture = async ({ id, qr }) => ({
    filename: `qr-${id}.png`,
    cid: `qr-${id}@battigia`,
    content: await QRCode.toBuffer(qr, QR_STYLE),
  });
  return {
    html: renderHtml('qr-cards', { cards, sideBySide: cards.length > 1 }),
    text: cards.map(asText).join('\n\n'),
    attachments: await Promise.all(cards.map(asPicture)),
  };
}

export function attachedFile(note, file) {
  return { ...smallPrint(note), attachments: [file] };
}
