/** Returns a minimal event source. `subscribe` returns the unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}
