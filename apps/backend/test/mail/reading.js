import assert from 'node:assert/strict';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const ENTITIES = {
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&#x2F;': '/',
  '&amp;': '&',
};

const tidy = (text) => text.replace(/\s+/g, ' ');
const unescape = (html) => html.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);
const bothForms = ({ text, html }) => [text, unescape(html.replace(/<[^>]*>/g, ' '))].map(tidy);

export async function newestMail(server, { email }) {
  await server.settle();
  return server.inbox.list(email)[0];
}

/** Asserts that a reader of the text and a reader of the HTML both see each phrase. */
export function assertSays(mail, ...phrases) {
  for (const form of bothForms(mail)) {
    for (const phrase of phrases) {
      assert.ok(form.includes(phrase), `"${phrase}" is not in: ${form}`);
    }
  }
}

export function assertNeverSays(mail, pattern) {
  for (const form of bothForms(mail)) assert.doesNotMatch(form, pattern);
}

export function linksOf({ html }) {
  return html.match(/(?<=href=")[^"]*/g).map(unescape);
}

/** What a scanner reads in the pictures that the HTML shows. The inbox has put them inline. */
export function scanPictures({ html }) {
  return html.match(/(?<=src="data:image\/png;base64,)[^"]*/g).flatMap((picture) => {
    const { data, width, height } = PNG.sync.read(Buffer.from(picture, 'base64'));
    return jsQR(data, width, height)?.data ?? [];
  });
}

export function attachedCalendar({ attachments }) {
  return attachments.find((file) => file.contentType === 'text/calendar')?.content.toString();
}

/** A calendar file's events, each with its properties as they are written. */
export function eventsOf(calendar) {
  const [, ...events] = calendar.replace(/\r\n[ \t]/g, '').split('BEGIN:VEVENT\r\n');
  return events.map((event) =>
    Object.fromEntries(event.split('\r\n').map((line) => line.split(/:(.*)/))),
  );
}
