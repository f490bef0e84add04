import { html } from 'lit-html';
import { keyed } from 'lit-html/directives/keyed.js';
import { moment, panel } from '../parts.js';
import { update } from '../store.js';

const empty = html`
  <div class="empty">
    <img src="/empty-inbox.svg" alt="" width="200" height="150" />
    <strong>No mail yet</strong>
    <p class="note">Ask the app for a sign-in code, with any address, and it lands here.</p>
  </div>
`;

const attachmentLink = ({ filename = 'attachment', url }) => html`
  <a class="button" href=${url} download=${filename}>↓ ${filename}</a>
`;

const downloads = (files) => html`
  <footer class="controls" ?hidden=${files.length === 0}>${files.map(attachmentLink)}</footer>
`;

const reader = ({ id, subject, attachments }) => html`
  <div class="reader">
    <iframe
      title=${subject}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      src="/mail/${id}/preview"
    ></iframe>
    ${downloads(attachments.filter(({ isInline }) => !isInline))}
  </div>
`;

function mailbox(messages, openMessageId, timeZone) {
  const open = messages.find(({ id }) => id === openMessageId) ?? messages[0];

  // While the newest message is open, the reader follows the mail as it arrives.
  const messageRow = ({ id, to, subject, receivedAt }, index) => html`
    <button
      class="row"
      aria-current=${id === open.id}
      @click=${() => update({ openMessageId: index === 0 ? null : id })}
    >
      <span><strong>${subject}</strong><span class="note">${to}</span></span>
      <time class="note figures">${moment(receivedAt, { timeZone, timeStyle: 'short' })}</time>
    </button>
  `;

  return html`
    <div class="mailbox">
      <nav aria-label="Messages">${messages.map(messageRow)}</nav>
      ${keyed(open.id, reader(open))}
    </div>
  `;
}

export const inboxPanel = (messages, openMessageId, { timeZone }) =>
  panel(
    { title: 'Inbox', note: 'All that the server sends. Nothing leaves this computer.' },
    messages.length === 0 ? empty : mailbox(messages, openMessageId, timeZone),
  );
