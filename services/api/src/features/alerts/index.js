import { sql } from 'kysely';
import { alertRoutes } from './routes.js';
import { alertsTopic } from './topic.js';

export const alertsFeature = {
  routes: [alertRoutes],
  topics: [alertsTopic],
  pruning: [
    sql`DELETE FROM alerts WHERE created_at < now() - interval '30 days'`,
  ],
};
