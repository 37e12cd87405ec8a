import { connection } from './connection';
import { language } from './language';
import { missedRecalls } from './missedRecalls';
import { outbox } from './outbox';
import { alerts } from './alerts';
import { subscriptions } from './alerts/subscriptions';
import { pushConnection } from './pushConnection';
import { recallRecords } from './recallRecords';
import { account } from './session';
import { followVehicle } from './stations/followVehicle';
import { vehicleCharging } from './vehicles/charging';
import { widgets } from './widgets';
import { guidance } from './guidance';

/**
 * Work that runs apart from any screen, started in this order. `start(app)` may return a function
 * that stops it, and `background(app)` runs in the periodic background fetch.
 */
export const FEATURES = [
  language,
  connection,
  account,
  outbox,
  followVehicle,
  pushConnection,
  subscriptions,
  alerts,
  recallRecords,
  missedRecalls,
  vehicleCharging,
  widgets,
  guidance,
];
