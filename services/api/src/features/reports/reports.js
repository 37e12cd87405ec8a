import { randomUUID } from 'node:crypto';
import { writeAsUser } from '../accounts/index.js';
import { stationOr404 } from '../stations/index.js';

export const isFiled = async ({ db }, userId, { id }) =>
  id !== undefined &&
  Boolean(
    await db
      .selectFrom('reports')
      .select('id')
      .where('userId', '=', userId)
      .where('clientId', '=', id)
      .executeTakeFirst(),
  );

/** Keeps a report once, however often its id is sent. Gives that id. */
export async function fileReport({ db, mirror }, session, report) {
  const { id = randomUUID(), stationId, type, text = '', appVersion } = report;
  stationOr404(mirror.station(stationId));
  // A phone's clock can be wrong, but a report cannot have been written after it arrived.
  const writtenAt = Math.min(
    Date.now(),
    Date.parse(report.createdAt) || Infinity,
  );
  await writeAsUser(db, session, trx =>
    trx
      .insertInto('reports')
      .values({
        userId: session.userId,
        clientId: id,
        stationId,
        type,
        text,
        appVersion,
        createdAt: new Date(writtenAt),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute(),
  );
  return id;
}
