/** A value that tells its listeners when it changes, in the shape `useSyncExternalStore` takes. */
export function createObservable(value) {
  const listeners = new Set();
  return {
    get: () => value,

    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener(value));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
