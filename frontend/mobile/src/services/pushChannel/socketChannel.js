import { io } from 'socket.io-client';
import { createTopics } from './topics';

const LONGEST_RETRY_MS = 15_000;

/** The PushChannel that the backend feeds. Topics outlive a lost connection and a change of session. */
export function createSocketChannel() {
  let socket;
  let retry;

  const join = topic =>
    socket.emit('subscribe', topic, ({ ok }) => ok && topics.confirm(topic));

  const topics = createTopics({
    open: topic => socket?.connected && join(topic),
    close: topic => socket?.connected && socket.emit('unsubscribe', topic),
  });

  function disconnect() {
    clearTimeout(retry);
    socket?.off().disconnect();
    socket = undefined;
  }

  // socket.io retries a lost connection by itself, but not one that the server refused or ended.
  function retryIfGivenUp() {
    if (!socket.active)
      retry = setTimeout(() => socket.connect(), LONGEST_RETRY_MS);
  }

  /** Leaves a live connection of the same session alone, and cuts short the wait of a lost one. */
  function connect({ url, token }) {
    if (socket?.connected && socket.auth.token === token) return;
    disconnect();
    socket = io(url, {
      auth: { token },
      forceNew: true,
      transports: ['websocket'],
      reconnectionDelayMax: LONGEST_RETRY_MS,
    })
      .on('connect', () => topics.held().forEach(join))
      .on('message', topics.deliver)
      .on('connect_error', retryIfGivenUp)
      .on('disconnect', retryIfGivenUp);
  }

  return { ...topics.channel, connect, disconnect };
}
