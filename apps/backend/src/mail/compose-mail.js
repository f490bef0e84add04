import { readFileSync } from 'node:fs';
import { translator } from '../locales/index.js';
import { lines, renderHtml } from './render.js';

const LOGO = readFileSync(new URL('./logo.png', import.meta.url));

/** A message for the mail adapter, as HTML and as text, from the blocks of `blocks.js`. */
export function composeMail({ language, subject, title, lead, blocks }) {
  const footer = translator(language)('mail.footer');
  const texts = blocks.map((block) => block.text);
  return {
    subject,
    html: renderHtml('page', { language, subject, title, lead, blocks, footer }),
    text: [lines(title, lead), ...texts, lines('-- ', footer)].join('\n\n'),
    attachments: [
      ...blocks.flatMap((block) => block.attachments ?? []),
      { filename: 'battigia.png', cid: 'logo@battigia', content: LOGO },
    ],
    // Keeps out-of-office replies away.
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
