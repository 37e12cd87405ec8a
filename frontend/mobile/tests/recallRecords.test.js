import { open } from '@op-engineering/op-sqlite';
import { migrate, MIGRATIONS } from '@/store/migrations';
import { phone } from './support/phone';

afterEach(() => phone.wipe());

const EARLIER = { modelName: '코나 "N"', statuses: { R1: 'repaired' } };

test.each([
  [{ setAside: { car: EARLIER } }, { setAside: { car: [EARLIER] } }],
  [{ setAside: {} }, { setAside: {} }],
  [{}, {}],
])(
  'the recall records of database version 2 open whole: %j',
  async (before, after) => {
    const byVehicle = { car: { R2: 'affected' } };
    const db = open({ name: 'test' });
    await migrate(db, MIGRATIONS.slice(0, 2));
    await db.execute("INSERT INTO saved_slices VALUES ('recallRecords', ?)", [
      JSON.stringify({ byVehicle, ...before }),
    ]);
    await migrate(db);
    const { rows } = await db.execute('SELECT json FROM saved_slices');
    expect(JSON.parse(rows[0].json)).toEqual({ byVehicle, ...after });
  },
);
