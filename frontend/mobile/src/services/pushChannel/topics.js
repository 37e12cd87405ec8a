/**
 * What both channels share: who holds which topic, and who listens.
 * `open(topic)` runs for a topic's first holder and `close(topic)` after its last.
 */
export function createTopics({ open, close }) {
  const holders = new Map();
  const handlers = new Set();

  return {
    held: () => [...holders.keys()],

    deliver(message) {
      if (!holders.has(message.topic)) return;
      for (const handler of [...handlers]) handler(message);
    },

    channel: {
      subscribe(topic) {
        holders.set(topic, (holders.get(topic) ?? 0) + 1);
        if (holders.get(topic) === 1) open(topic);
      },
      unsubscribe(topic) {
        const count = holders.get(topic);
        if (count > 1) holders.set(topic, count - 1);
        else if (holders.delete(topic)) close(topic);
      },
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    },
  };
}
