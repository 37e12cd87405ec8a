import { Server } from 'socket.io';
import { MINUTE_MS } from '#rules';
import { ApiError } from './http/ApiError.js';
import { signInRequired } from './http/guards.js';

const MAX_TOPICS = 50;
const MAX_SOCKETS_PER_USER = 20;
const MAX_MESSAGE_BYTES = 4096;

const userRoom = userId => `user:${userId}`;

const tooMany = (limit, things) =>
  new ApiError(429, 'tooManyRequests', `At most ${limit} ${things}.`);

/** Answers a socket's `subscribe` and `unsubscribe`. A topic's room is named as the topic is. */
function serveTopics(socket, service) {
  const { settings, topics } = service;
  const joined = new Map();

  function roomsOf(topic) {
    for (const kind of topics) {
      const rooms = kind.roomsOf(topic, socket.data, service);
      if (rooms) return rooms;
    }
    const spellings = topics.map(({ spelling }) => `"${spelling}"`).sort();
    throw new ApiError(
      404,
      'unknownTopic',
      `A topic is ${spellings.join(' or ')}.`,
    );
  }

  const actions = {
    subscribe(topic) {
      const rooms = roomsOf(topic);
      if (!joined.has(topic) && joined.size >= MAX_TOPICS)
        throw tooMany(MAX_TOPICS, 'topics on one connection');
      joined.set(topic, rooms);
      socket.join(rooms);
    },
    unsubscribe(topic) {
      joined.get(topic)?.forEach(room => socket.leave(room));
      joined.delete(topic);
    },
  };

  let window = { calls: 0, endsAt: 0 };
  socket.onAny((action, topic, ack) => {
    if (Date.now() > window.endsAt)
      window = { calls: 0, endsAt: Date.now() + MINUTE_MS };
    if (++window.calls > settings.callsPerMinute)
      return socket.disconnect(true);
    if (!Object.hasOwn(actions, action)) return;
    const answer = typeof ack === 'function' ? ack : () => {};
    try {
      actions[action](typeof topic === 'string' ? topic : '');
      answer({ ok: true });
    } catch (error) {
      answer({ ok: false, ...error.toReply('en') });
    }
  });
}

function dropEndedSessions(io, { changes, sessions }) {
  return changes.subscribe(({ type, what, userId }) => {
    const { sockets, adapter } = io.sockets;
    const suspects =
      what === 'sessions'
        ? sockets.keys()
        : (type === 'revoked' && adapter.rooms.get(userRoom(userId))) || [];
    for (const socket of [...suspects].map(id => sockets.get(id)))
      if (!sessions.check(socket.handshake.auth.token)) socket.disconnect(true);
  });
}

/**
 * socket.io on an HTTP server. Each process follows the change feed and serves its own sockets, so
 * nothing else has to cross between processes. Returns how to close them.
 */
export async function serveSockets(httpServer, service) {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 10_000,
  });

  function refusalOf(socket) {
    socket.data = service.sessions.check(socket.handshake.auth.token);
    if (!socket.data) return signInRequired();
    const open = io.sockets.adapter.rooms.get(userRoom(socket.data.userId));
    return (
      open?.size >= MAX_SOCKETS_PER_USER &&
      tooMany(MAX_SOCKETS_PER_USER, 'connections for one user')
    );
  }

  io.use((socket, next) => {
    const refusal = refusalOf(socket);
    next(
      refusal
        ? Object.assign(refusal, { data: { code: refusal.code } })
        : undefined,
    );
  });
  io.on('connection', socket => {
    socket.join(userRoom(socket.data.userId));
    serveTopics(socket, service);
  });

  const stops = [];
  for (const { push } of service.topics) stops.push(await push(io, service));
  stops.push(dropEndedSessions(io, service));
  return () => {
    stops.forEach(stop => stop());
    // Closing the transports, rather than dismissing the clients, lets them reconnect by themselves.
    io.engine.close();
  };
}
