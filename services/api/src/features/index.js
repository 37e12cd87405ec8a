import { accountsFeature } from './accounts/index.js';
import { alertsFeature } from './alerts/index.js';
import { chargersFeature } from './chargers/index.js';
import { favoritesFeature } from './favorites/index.js';
import { feesFeature } from './fees/index.js';
import { fuelFeature } from './fuel/index.js';
import { heightsFeature } from './heights/index.js';
import { inboxFeature } from './inbox/index.js';
import { modelsFeature } from './models/index.js';
import { operatorFeature } from './operator/index.js';
import { placesFeature } from './places/index.js';
import { planningFeature } from './planning/index.js';
import { recallsFeature } from './recalls/index.js';
import { reportsFeature } from './reports/index.js';
import { stationsFeature } from './stations/index.js';
import { subsidiesFeature } from './subsidies/index.js';
import { tollsFeature } from './tolls/index.js';

/** Parts are opened, and import kinds listed, in this order. */
const FEATURES = [
  stationsFeature,
  planningFeature,
  heightsFeature,
  placesFeature,
  fuelFeature,
  chargersFeature,
  feesFeature,
  tollsFeature,
  modelsFeature,
  subsidiesFeature,
  recallsFeature,
  inboxFeature,
  alertsFeature,
  favoritesFeature,
  reportsFeature,
  accountsFeature,
  operatorFeature,
];

const listed = key => FEATURES.flatMap(feature => feature[key] ?? []);
const named = key => Object.assign({}, ...listed(key));

/**
 * Each is `open(service)`, and becomes `service[name]`. A part may have `close()`; `ready`, a promise
 * of its loading, which goes on while later parts open; and `whyNotReady()`, whose text makes /health answer 503.
 */
export const FEATURE_PARTS = named('parts');

/** Each is `(service) => Router`. These come before the driver's token, and guard themselves. */
export const SELF_GUARDED_ROUTES = listed('selfGuardedRoutes');

/** These get `request.session` and a parsed JSON body. */
export const DRIVER_ROUTES = listed('routes');

/** The service carries these, so that the code that runs them imports no feature. */
export const DECLARED = {
  /**
   * `{ reader, save, feedIsWholeList?, lists?, rewind? }`. `reader` is the URL of a module whose `read(files, context)`
   * runs in a process of its own. Files are `{ path, name }`, and the context is
   * `{ asOf?, workDir, report, progress(text) }`. It returns an object of plain values.
   *
   * `save(trx, data, options)` gets that object, with each array as a lazy iterable that has a
   * `length`. Options are `{ asOf, replace, confirm, whole, report, settings, progress(text) }`.
   *
   * `lists` names the parts that age on their own, as in `report.lists`. `rewind(trx, to)` is for importing/clock.js.
   */
  importKinds: named('importKinds'),

  /** Each is `(store, { kind, report, onProgress, signal })`, and runs once an import of any kind is saved. */
  afterImport: listed('afterImport'),

  /** Feeds that call a service: `{ run(service, feed, signal), settingsFrom(input, earlier), callsToday(state, now), lateAfterMs? }`. */
  syncs: named('syncs'),

  /**
   * `{ raisedBy, stands, liveFigures?, storedFigures?, isNeverReplaced? }` for each of ALERT_TYPES. `raisedBy` is the type, or
   * types, of the change that is recorded with it. It is still true while the SQL condition `stands` on the row `a` is, and no
   * later alert has its type and target. Its figures as they are now come from the SQL `storedFigures`, or from
   * `liveFigures(mirror, alert)`, which gives nothing once the alert has ceased to hold.
   */
  alertTypes: named('alertTypes'),

  /** `{ list(db, { page, q, all, language }, mirror, service), schema, save(trx, id, input, operator, service), remove?(trx, id) }`. A new row has no id. */
  consoleTables: named('consoleTables'),

  /** For sockets: `{ spelling, roomsOf(topic, session, service), push(io, service) }`. `push` returns how to stop. */
  topics: listed('topics'),

  /** SQL that hourly removes what nothing will read again. */
  pruning: listed('pruning'),

  /** `{ at, run(service) }`, where `at` is a cron pattern in Korean time. */
  chores: listed('chores'),
};
