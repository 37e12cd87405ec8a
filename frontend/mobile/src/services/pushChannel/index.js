import { createSocketChannel } from './socketChannel';

export const ALERTS_TOPIC = 'alerts';
export const stationTopic = stationId => `station:${stationId}`;

/** `subscribe(topic)`, `unsubscribe(topic)` and `onMessage(({ topic, data }) => …)`, which returns its remover. */
export const pushChannel = createSocketChannel();
