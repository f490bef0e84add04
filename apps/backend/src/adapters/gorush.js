const TIMEOUT_MS = 20_000;

const APNS = 1;
const FCM = 2;

// Gorush passes on only the words in which Apple and Google say that a token will never work.
const DEAD_TOKEN =
  /^(Unregistered|BadDeviceToken|ExpiredToken)$|NotRegistered|entity was not found|not a valid FCM/;

/** Pushes through a Gorush relay, which reports failures only when its `core.sync` is on. */
export function createGorush({ gorushUrl, iosBundleId }) {
  // For Apple a topic names the app. For Google it would broadcast to all who subscribe to it.
  // With the id, a push that is sent twice replaces itself.
  const platformFields = (platform, id) =>
    platform === 'ios'
      ? { platform: APNS, topic: iosBundleId, collapse_id: id, sound: 'default' }
      : { platform: FCM, android: { notification: { tag: id, sound: 'default' } } };

  async function post(notification) {
    const response = await fetch(`${gorushUrl}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: [notification] }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Gorush answered HTTP ${response.status}`);
    return response.json();
  }

  return {
    /** Resolves to false when the token is dead, and rejects when it may work later. */
    async send({ token, platform, title, body, data }) {
      const { counts, logs } = await post({
        ...platformFields(platform, data.id),
        tokens: [token],
        title,
        message: body,
        priority: 'high',
        // expo-notifications hands the app only what is under `body`.
        data: { body: data },
      });
      if (counts === 0) throw new Error(`Gorush has ${platform} turned off`);

      const failure = logs.find((entry) => entry.type === 'failed-push');
      if (!failure) return true;
      if (DEAD_TOKEN.test(failure.error)) return false;
      // A network error quotes the address it called, which ends in the token.
      throw new Error(`Gorush failed: ${failure.error.replaceAll(token, '<token>')}`);
    },
  };
}
