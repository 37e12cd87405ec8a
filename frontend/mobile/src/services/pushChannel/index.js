import { env } from '@/config/env';
import { sampleScript } from './sampleScript';
import { createScriptedChannel } from './scriptedChannel';
import { createSocketChannel } from './socketChannel';

export { ALERTS_TOPIC, stationTopic } from './topics';

/** `subscribe(topic)`, `unsubscribe(topic)` and `onMessage(({ topic, data }) => …)`, which returns its remover. */
export const pushChannel = env.scriptedPush
  ? createScriptedChannel(sampleScript)
  : createSocketChannel();
