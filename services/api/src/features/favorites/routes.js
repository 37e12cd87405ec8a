import { Router } from 'express';
import {
  favoriteSchema,
  flagField,
  groupField,
  idField,
  listField,
  MAX_FAVORITES,
  REQUIRED,
} from '#rules';
import { validated } from '../../platform/http/validated.js';
import { changeFavorite, replaceFavorites } from './favorites.js';
import { readFavorites } from './repository.js';

const editSchema = groupField({
  favorites: listField(favoriteSchema, MAX_FAVORITES).required(REQUIRED),
  removed: listField(idField(), MAX_FAVORITES).default([]),
  editId: idField(),
});

const CHANGEABLE = ['nickname', 'fuelType', 'targetPrice', 'notifyFreeSlot'];
const changeSchema = groupField({
  defaults: favoriteSchema.required(REQUIRED),
  changes: favoriteSchema.pick(CHANGEABLE),
  onlyIfPresent: flagField(),
  editId: idField(),
});

/** The schema reads null as absent, but in `changes` it clears a field. */
function readChange(body) {
  const { changes, ...edit } = validated(changeSchema, body);
  const named = CHANGEABLE.filter(name => body.changes?.[name] !== undefined);
  return {
    ...edit,
    changes: Object.fromEntries(named.map(name => [name, changes[name]])),
  };
}

export function favoriteRoutes(service) {
  const editing =
    (apply, readEdit) =>
    async ({ session, body }, response) => {
      const favorites = await apply(service, session, readEdit(body));
      await service.priceTargets.alertIfMet(session.userId);
      response.json({ favorites });
    };
  return Router()
    .get('/favorites', async ({ session }, response) => {
      response.json({
        favorites: await readFavorites(service.db, session.userId),
      });
    })
    .put(
      '/favorites',
      editing(replaceFavorites, body => validated(editSchema, body)),
    )
    .patch('/favorites', editing(changeFavorite, readChange));
}
