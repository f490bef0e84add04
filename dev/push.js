/** Stands in for the push relay: it keeps each message until its device collects it. */
export function createPushPost() {
  const waiting = new Map();
  const deadTokens = new Set();
  let isDown = false;

  return {
    async send({ token, ...message }) {
      if (isDown) throw new Error('The push stand-in is down');
      if (deadTokens.has(token)) return false;
      waiting.set(token, [...(waiting.get(token) ?? []), message]);
      return true;
    },

    /** What has been pushed to this token since the last call, oldest first. */
    collect(token) {
      const messages = waiting.get(token) ?? [];
      waiting.delete(token);
      return messages;
    },

    retire: (token) => deadTokens.add(token),
    setDown: (down) => (isDown = down),
  };
}
