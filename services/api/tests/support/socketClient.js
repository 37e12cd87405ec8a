import { io } from 'socket.io-client';

/** A connected socket, with `subscribe(topic)` for its ack and `nextMessage()` for messages in order. */
export function connectSocket({ url, token }, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const unread = [];
  const readers = [];
  socket.on('message', message =>
    readers.length > 0 ? readers.shift()(message) : unread.push(message),
  );
  const client = {
    socket,
    subscribe: topic => socket.emitWithAck('subscribe', topic),
    nextMessage: async () =>
      unread.shift() ?? new Promise(resolve => readers.push(resolve)),
    dropped: new Promise(resolve => socket.once('disconnect', resolve)),
  };
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(client));
    socket.once('connect_error', reject);
  });
}
