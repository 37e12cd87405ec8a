import pg from 'pg';
import { columnTypes } from './columnTypes.js';

const RELISTEN_MS = 1000;

/** Keeps a LISTEN connection open across restarts of the server. Returns how to stop. */
function keepListening(config, { channel, onNotify }) {
  let client;
  let retry;
  let stopped = false;

  function listen() {
    client = new pg.Client(config);
    // A lost connection also ends the client, and that is where it is handled.
    client.on('error', () => {});
    client.on('notification', onNotify);
    client.once('end', () => {
      if (!stopped) retry = setTimeout(listen, RELISTEN_MS);
    });
    client
      .connect()
      .then(() => client.query(`LISTEN ${channel}`))
      .then(onNotify, () => client.end());
  }

  listen();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

/** A pool on the PostgreSQL server at DATABASE_URL. */
export async function openServerPool({ databaseUrl }, notifications, log) {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c timezone=UTC',
    types: columnTypes,
  };
  const pool = new pg.Pool({ ...config, max: 10 });
  pool.on('error', ({ message }) =>
    log.warn('A database connection was lost', { reason: message }),
  );
  // A connection that is lost while in use fails its next query, which is where it is reported.
  pool.on('connect', client => client.on('error', () => {}));

  await pool.query('SELECT 1').catch(async cause => {
    await pool.end();
    throw new Error(
      `The database at DATABASE_URL cannot be reached (${cause.message || cause.code}).`,
      { cause },
    );
  });
  const stopListening = keepListening(config, notifications);
  return {
    connect: () => pool.connect(),
    end: () => Promise.all([stopListening(), pool.end()]),
  };
}
