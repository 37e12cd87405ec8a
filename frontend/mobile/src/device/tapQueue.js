/** Holds the latest notification tap until the app is ready to open its target. */
export function createTapQueue() {
  let waiting;
  let listener;
  return {
    add(tap) {
      if (listener) listener(tap);
      else waiting = tap;
    },
    listen(handler) {
      listener = handler;
      if (waiting) handler(waiting);
      waiting = undefined;
      return () => {
        listener = undefined;
      };
    },
  };
}
