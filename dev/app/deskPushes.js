import { SECOND } from '@battigia/rules';

async function collect(deskUrl, token) {
  const reply = await fetch(`${deskUrl}/push/${token}/collect`, { method: 'POST' });
  return reply.json();
}

/** Delivers to an in-memory channel what the server pushes to its token, by way of the dev desk. */
export async function relayDeskPushes(deskUrl, channel) {
  let pause = SECOND;
  try {
    const token = channel.getToken();
    if (token) (await collect(deskUrl, token)).forEach(channel.deliver);
  } catch {
    // The desk is restarting, or this is a phone, which cannot reach it.
    pause = 30 * SECOND;
  }
  setTimeout(() => relayDeskPushes(deskUrl, channel), pause);
}
