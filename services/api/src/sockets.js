import { Server } from 'socket.io';
import { MINUTE_MS } from '#rules';
import { canAlert } from './changes/recordChange.js';
import { ApiError } from './http/ApiError.js';
import { signInRequired } from './http/guards.js';
import { lastAlertId, usersAlertedAfter } from './repositories/alerts.js';
import { existing } from './services/stations.js';
import { chargersView } from './services/stationViews.js';

const MAX_TOPICS = 50;
const MAX_SOCKETS_PER_USER = 20;
const MAX_MESSAGE_BYTES = 4096;
const STATION_TOPIC = 'station:';

const userRoom = userId => `user:${userId}`;
const alertsRoom = userId => `alerts:${userId}`;

const tooMany = (limit, things) =>
  new ApiError(429, 'tooManyRequests', `At most ${limit} ${things}.`);

/** Answers a socket's `subscribe` and `unsubscribe`. A topic's room is named as the topic is. */
function serveTopics(socket, { mirror, settings }) {
  const { userId } = socket.data;
  const topics = new Set();
  const roomsOf = topic =>
    topic === 'alerts' ? [topic, alertsRoom(userId)] : [topic];

  const actions = {
    subscribe(topic) {
      if (topic.startsWith(STATION_TOPIC))
        existing(mirror.charge.get(topic.slice(STATION_TOPIC.length)));
      else if (topic !== 'alerts')
        throw new ApiError(
          404,
          'unknownTopic',
          'A topic is "alerts" or "station:ID".',
        );
      if (!topics.has(topic) && topics.size >= MAX_TOPICS)
        throw tooMany(MAX_TOPICS, 'topics on one connection');
      topics.add(topic);
      socket.join(roomsOf(topic));
    },
    unsubscribe(topic) {
      if (topics.delete(topic))
        roomsOf(topic).forEach(room => socket.leave(room));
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

/** Tells sockets of new alerts. The alerts themselves are read by cursor, so a lost hint loses nothing. */
async function pushAlertHints(io, { db, changes }) {
  let toldUpTo = await lastAlertId(db);
  return changes.subscribe(async change => {
    if (!canAlert(change)) return;
    for (const { userId, id } of await usersAlertedAfter(db, toldUpTo)) {
      toldUpTo = Math.max(toldUpTo, id);
      io.to(userId ? alertsRoom(userId) : 'alerts').emit('message', {
        topic: 'alerts',
        data: { cursor: String(id) },
      });
    }
  });
}

function pushChargers(io, { mirror }) {
  const { rooms } = io.sockets.adapter;
  const watched = () =>
    [...rooms.keys()]
      .filter(room => room.startsWith(STATION_TOPIC))
      .map(room => mirror.charge.get(room.slice(STATION_TOPIC.length)))
      .filter(Boolean);

  return mirror.subscribe(({ what, stations = [] }) => {
    for (const station of what === 'chargers' ? watched() : stations) {
      const topic = STATION_TOPIC + station.id;
      if (rooms.has(topic))
        io.to(topic).emit('message', {
          topic,
          data: chargersView(station, Date.now()),
        });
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

  const stops = [
    await pushAlertHints(io, service),
    pushChargers(io, service),
    dropEndedSessions(io, service),
  ];
  return () => {
    stops.forEach(stop => stop());
    // Closing the transports, rather than dismissing the clients, lets them reconnect by themselves.
    io.engine.close();
  };
}
