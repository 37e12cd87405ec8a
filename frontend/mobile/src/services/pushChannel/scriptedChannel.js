import { createTopics } from './topics';

export const SCRIPT_STEP_MS = 10_000;

/** The PushChannel that needs no backend. It plays `script(topic, state)`, a list of messages' data, a step apart. */
export function createScriptedChannel(script) {
  const timers = new Map();
  let readState;

  function play(topic) {
    const steps = script(topic, readState()).map((data, index) =>
      setTimeout(
        () => topics.deliver({ topic, data }),
        (index + 1) * SCRIPT_STEP_MS,
      ),
    );
    timers.set(topic, steps);
    topics.confirm(topic);
  }

  const stop = topic =>
    timers.get(topic)?.forEach(timer => clearTimeout(timer));

  const topics = createTopics({
    open: topic => readState && play(topic),
    close: stop,
  });

  return {
    ...topics.channel,
    connect({ getState }) {
      if (readState) return;
      readState = getState;
      topics.held().forEach(play);
    },
    disconnect() {
      topics.held().forEach(stop);
      readState = undefined;
    },
  };
}
