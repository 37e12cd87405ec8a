import { Router } from 'express';
import { readInbox } from './repository.js';

export const inboxRoutes = ({ db }) =>
  Router().get('/inbox', async (_request, response) => {
    response.json({ items: await readInbox(db) });
  });
