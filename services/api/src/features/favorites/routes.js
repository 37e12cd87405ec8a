import { Router } from 'express';
import {
  favoriteSchema,
  groupField,
  idField,
  listField,
  MAX_FAVORITES,
  REQUIRED,
} from '#rules';
import { validated } from '../../platform/http/validated.js';
import { editFavorites } from './favorites.js';
import { readFavorites } from './repository.js';

const editSchema = groupField({
  favorites: listField(favoriteSchema, MAX_FAVORITES).required(REQUIRED),
  removed: listField(idField(), MAX_FAVORITES).default([]),
  editId: idField(),
});

export const favoriteRoutes = service =>
  Router()
    .get('/favorites', async ({ session }, response) => {
      response.json({
        favorites: await readFavorites(service.db, session.userId),
      });
    })
    .put('/favorites', async ({ session, body }, response) => {
      const edit = validated(editSchema, body);
      const favorites = await editFavorites(service, session.userId, edit);
      await service.priceTargets.alertIfMet(session.userId);
      response.json({ favorites });
    });
