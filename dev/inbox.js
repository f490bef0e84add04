import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const KEPT_MESSAGES = 2000;

async function readMessage(stream) {
  const { subject = '', text = '', html, attachments } = await simpleParser(stream);
  return {
    subject,
    text,
    html: html || '',
    attachments: attachments.map(({ filename, contentType, content, cid }) => ({
      filename,
      contentType,
      content,
      cid,
    })),
  };
}

/** A local SMTP server that delivers nothing and keeps what it is sent. */
export async function startInbox({ clock, keptMessages = KEPT_MESSAGES }) {
  const messages = [];
  let isDown = false;

  async function acceptSender() {
    if (isDown) throw Object.assign(new Error('The mail server is down'), { responseCode: 451 });
  }

  async function receive(stream, { envelope }) {
    const message = await readMessage(stream);
    for (const { address } of envelope.rcptTo) {
      const to = address.toLowerCase();
      messages.unshift({ id: randomUUID(), to, receivedAt: clock.now(), ...message });
    }
    messages.splice(keptMessages);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onMailFrom: callbackify(acceptSender),
    onData: callbackify(receive),
  });
  // A sender that is stopped in mid-message resets its connection, which is no fault of the inbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  listener.on('connection', (socket) => socket.setNoDelay());
  await once(listener, 'listening');

  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` },
    list: (to) => messages.filter((message) => !to || message.to === to.trim().toLowerCase()),
    setDown(down) {
      isDown = down;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
