import { inboxItemSchema } from '#rules';
import { inboxAlerts } from './alerts.js';
import { listInbox, saveInboxItem, withdrawInboxItem } from './consoleTable.js';
import { inboxRoutes } from './routes.js';

export { publishInboxItem } from './repository.js';

export const inboxFeature = {
  routes: [inboxRoutes],
  alertTypes: inboxAlerts,
  consoleTables: {
    inbox: {
      list: listInbox,
      schema: inboxItemSchema,
      save: saveInboxItem,
      remove: withdrawInboxItem,
    },
  },
};
