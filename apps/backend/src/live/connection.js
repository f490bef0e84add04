import { SECOND } from '@battigia/rules';
import { z } from 'zod';
import { idField } from '../http/shapes.js';
import { findSignedInUser } from '../modules/accounts/sessions.js';
import { findRole } from '../modules/establishments/roles.js';
import { ACCESS_CHANGED, topics } from './cues.js';
import { INTERRUPTED } from './relay.js';

const HEARTBEAT = 30 * SECOND;

const CLOSE = {
  malformed: [4400, 'bad_request'],
  signedOut: [4401, 'signed_out'],
  tryAgain: [1013, 'try_again'],
};

const clientMessage = z.union([
  z.object({ type: z.literal('ping') }),
  z.object({ token: z.string(), establishmentId: idField.nullish() }),
]);

async function permittedTopics(services, { token, establishmentId }) {
  const user = await findSignedInUser(services, token);
  if (!user) return null;
  if (!establishmentId) return [topics.user(user.id)];

  const shared = [topics.user(user.id), topics.beach(establishmentId)];
  const isStaff = await findRole(services, user.id, establishmentId);
  return isStaff ? [...shared, topics.staff(establishmentId)] : shared;
}

/** Ends a connection that has not answered the last ping, or has not signed in by now. */
function keepAlive(socket, isSignedIn) {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  const timer = setInterval(() => {
    if (!hasAnswered || !isSignedIn()) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, HEARTBEAT);
  socket.on('close', () => clearInterval(timer));
}

/** A client greets with its token and the beach it is watching, and greets again to change beach. */
export function serveConnection(services, relay, socket) {
  let greeting;
  let followed = [];

  const send = (message) => socket.send(JSON.stringify(message));
  const askToReconnect = () => socket.close(...CLOSE.tryAgain);
  const onCue = (message) => (message.type === ACCESS_CHANGED ? admit() : send(message));

  function follow(wanted) {
    for (const topic of followed) relay.cues.off(topic, onCue);
    followed = socket.readyState === socket.OPEN ? wanted : [];
    for (const topic of followed) relay.cues.on(topic, onCue);
  }

  async function checkAccess() {
    await relay.listen();
    const permitted = await permittedTopics(services, greeting);
    if (!permitted) return socket.close(...CLOSE.signedOut);
    follow(permitted);
    send({ type: 'ready' });
  }

  const admit = () => services.takeTurns(socket, checkAccess).catch(askToReconnect);

  socket.on('message', (bytes) => {
    try {
      const message = clientMessage.parse(JSON.parse(bytes));
      if (message.type === 'ping') return send({ type: 'pong' });
      greeting = message;
      admit();
    } catch {
      socket.close(...CLOSE.malformed);
    }
  });

  keepAlive(socket, () => followed.length > 0);
  relay.cues.on(INTERRUPTED, askToReconnect);
  socket.on('close', () => {
    relay.cues.off(INTERRUPTED, askToReconnect);
    follow([]);
  });
}
