import { Router } from 'express';
import { jsonBody } from '../http/limits.js';

export const signInRoutes = ({ sessions, settings }) =>
  Router().post('/auth/session', jsonBody, (_request, response) => {
    const { token, userId } = sessions.issue();
    response.json({
      token,
      user: { id: userId, email: null },
      sample: settings.sample,
    });
  });
