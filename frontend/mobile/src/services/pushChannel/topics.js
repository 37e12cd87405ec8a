export const ALERTS_TOPIC = 'alerts';
export const stationTopic = stationId => `station:${stationId}`;

/**
 * What both channels share: who holds which topic, and who listens.
 * `open(topic)` runs for a topic's first holder and `close(topic)` after its last.
 */
export function createTopics({ open, close }) {
  const holders = new Map();
  const messageHandlers = new Set();
  const joinHandlers = new Set();
  const addTo = handlers => handler => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };

  return {
    held: () => [...holders.keys()],

    deliver(message) {
      if (!holders.has(message.topic)) return;
      for (const handler of [...messageHandlers]) handler(message);
    },

    confirm(topic) {
      for (const handler of [...joinHandlers]) handler(topic);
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
      onMessage: addTo(messageHandlers),
      /** Calls `handler(topic)` each time a topic goes live. What came before that was missed. */
      onJoined: addTo(joinHandlers),
    },
  };
}
