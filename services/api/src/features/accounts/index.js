import { pruneAccounts } from './pruning.js';
import { accountRoutes, signInRoutes } from './routes.js';
import { openSessions } from './sessions.js';

export { writeAsUser } from './accounts.js';
export { deleteSubscriptions } from './repository.js';

export const accountsFeature = {
  parts: { sessions: openSessions },
  selfGuardedRoutes: [signInRoutes],
  routes: [accountRoutes],
  chores: [{ at: '47 * * * *', run: pruneAccounts }],
};
