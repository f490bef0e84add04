import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { book, openBeach, signIn } from '@battigia/dev/scenario.js';
import { DAY } from '@battigia/rules';
import { createSmtpMail } from '../../src/adapters/smtp-mail.js';
import { startTestServer } from '../support/server.js';

const MESSAGE = { to: 'anna@example.com', text: 'Ciao' };

const server = await startTestServer();

/** The adapter on a mail server that gives each recipient this `answer`, or else falls silent. */
async function mailAnswering(t, answer, query = '') {
  const smtp = createServer((socket) => {
    socket.write('220 ready\r\n');
    createInterface(socket).on('line', (line) => {
      const reply = line.startsWith('RCPT') ? answer : '250 ok';
      if (reply) socket.write(`${reply}\r\n`);
    });
  }).listen(0, '127.0.0.1');
  t.after(() => smtp.close());
  await once(smtp, 'listening');
  return createSmtpMail({
    ...server.config,
    smtpUrl: `smtp://127.0.0.1:${smtp.address().port}${query}`,
  });
}

test('an address that does not exist is refused for good', async (t) => {
  const mail = await mailAnswering(t, '550 5.1.1 No such user');
  assert.equal(await mail.send(MESSAGE), false);
});

test('other answers may pass, and their errors name nobody', async (t) => {
  for (const [answer, isRefusal] of [
    ['450 <anna@example.com> is greylisted by filter 5.1.2', false],
    ['550 5.1.0 Sender address rejected', true],
  ]) {
    const mail = await mailAnswering(t, answer);
    const message = `SMTP failed: EENVELOPE ${answer.slice(0, 3)}`;
    await assert.rejects(mail.send(MESSAGE), { message, isRefusal });
  }
});

test('a mail server that falls silent is given up on', async (t) => {
  const mail = await mailAnswering(t, null, '?socketTimeout=50');
  await assert.rejects(mail.send(MESSAGE), { message: 'SMTP failed: ETIMEDOUT' });
});

test('a line break in a subject starts no header', async () => {
  await server.app.services.mail.send({ ...MESSAGE, subject: 'Lido\r\nBcc: eva@example.com' });
  assert.equal(server.inbox.list(MESSAGE.to)[0].subject, 'Lido Bcc: eva@example.com');
});

test('a message that is refused for five days is dropped', async (t) => {
  const { send } = await mailAnswering(t, '550 Unrouteable address');
  t.mock.method(server.app.services.mail, 'send', send);
  const beach = await openBeach(server);
  await book(server, await signIn(server), beach.spot('A1'), '2027-07-20');
  const countOwed = async () =>
    (await server.db.selectFrom('outgoingMail').select('id').execute()).length;

  await server.pass(4 * DAY);
  assert.equal(await countOwed(), 1);
  await server.pass(DAY);
  assert.equal(await countOwed(), 0);
});
