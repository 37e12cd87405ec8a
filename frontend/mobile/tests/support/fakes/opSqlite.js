import { Database } from 'node-sqlite3-wasm';
import { phone } from '../phone';

// Real SQLite, compiled to WebAssembly. A database stands for a file: it lasts until the phone is wiped.
const files = new Map();

phone.onWipe(() => {
  for (const sqlite of files.values()) sqlite.close();
  files.clear();
});

const nextTurn = () => new Promise(resolve => setImmediate(resolve));

/** The part of op-sqlite's connection that the app uses. */
export function open({ name }) {
  if (!files.has(name)) files.set(name, new Database());
  const sqlite = files.get(name);
  return {
    execute: async (sql, params) => ({ rows: sqlite.all(sql, params) }),

    /** One transaction, begun on a later turn. A command with a list of rows runs once for each. */
    async executeBatch(commands) {
      await nextTurn();
      if (commands.length === 0) throw new Error('No SQL commands provided');
      sqlite.exec('BEGIN TRANSACTION');
      try {
        for (const [sql, params = []] of commands)
          for (const row of Array.isArray(params[0]) ? params : [params])
            sqlite.all(sql, row);
        sqlite.exec('COMMIT');
      } catch (error) {
        if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
