/** A PushChannel that needs no push service: `deliver(message)` hands a message to the app. */
export function createMemoryPushChannel() {
  const handlers = new Set();
  let token = null;

  return {
    async register() {
      token ??= `memory-${Date.now()}-${Math.random().toString(36).slice(2)}`;
      return token;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async unregister() {
      token = null;
    },

    getToken: () => token,

    deliver({ data, wasTapped = false }) {
      if (token) handlers.forEach((handler) => handler({ data, wasTapped }));
    },
  };
}
