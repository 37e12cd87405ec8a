import { lastAlertId, usersAlertedAfter } from './repository.js';

const alertsRoom = userId => `alerts:${userId}`;

/** Tells sockets of new alerts. The alerts themselves are read by cursor, so a lost hint loses nothing. */
async function pushAlertHints(io, { db, changes, alertTypes }) {
  const alerting = new Set(
    Object.values(alertTypes).flatMap(type => type.raisedBy),
  );
  let toldUpTo = await lastAlertId(db);
  return changes.subscribe(async change => {
    if (!alerting.has(change.type)) return;
    for (const { userId, id } of await usersAlertedAfter(db, toldUpTo)) {
      toldUpTo = Math.max(toldUpTo, id);
      io.to(userId ? alertsRoom(userId) : 'alerts').emit('message', {
        topic: 'alerts',
        data: { cursor: String(id) },
      });
    }
  });
}

export const alertsTopic = {
  spelling: 'alerts',
  roomsOf: (topic, { userId }) =>
    topic === 'alerts' && [topic, alertsRoom(userId)],
  push: pushAlertHints,
};
