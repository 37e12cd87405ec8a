import { sql } from 'kysely';
import { favoriteRoutes } from './routes.js';

export { isStillWanted } from './repository.js';

export const favoritesFeature = {
  routes: [favoriteRoutes],
  pruning: [
    sql`DELETE FROM favorite_edits WHERE created_at < now() - interval '90 days'`,
  ],
};
