import { flagField, groupField, REQUIRED } from '#rules';
import { accessRoutes } from './accessRoutes.js';
import { consoleFileRoutes } from './consoleFileRoutes.js';
import { openDataHealth } from './dataHealth.js';
import { PRUNE_EDITS } from './edits.js';
import { listHeld, PRUNE_HELD, settleHeld } from './heldTable.js';
import { importRoutes } from './importRoutes.js';
import { tableRoutes } from './tableRoutes.js';

export { exportCsv } from './exports.js';
export {
  generatePassword,
  removeOperator,
  setOperatorPassword,
} from './operators.js';

export const operatorFeature = {
  parts: { dataHealth: openDataHealth },
  selfGuardedRoutes: [
    accessRoutes,
    importRoutes,
    tableRoutes,
    consoleFileRoutes,
  ],
  consoleTables: {
    held: {
      list: listHeld,
      schema: groupField({ confirmed: flagField().required(REQUIRED) }),
      save: settleHeld,
    },
  },
  pruning: [PRUNE_EDITS, PRUNE_HELD],
};
