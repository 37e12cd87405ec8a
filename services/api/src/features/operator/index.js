import { accessRoutes } from './accessRoutes.js';
import { consoleFileRoutes } from './consoleFileRoutes.js';
import { importRoutes } from './importRoutes.js';
import { tableRoutes } from './tableRoutes.js';

export { exportCsv } from './exports.js';
export {
  generatePassword,
  removeOperator,
  setOperatorPassword,
} from './operators.js';

export const operatorFeature = {
  selfGuardedRoutes: [
    accessRoutes,
    importRoutes,
    tableRoutes,
    consoleFileRoutes,
  ],
};
