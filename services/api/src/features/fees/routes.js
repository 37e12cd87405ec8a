import { Router } from 'express';
import { feeTable } from './feeTable.js';

export const feeRoutes = ({ mirror }) =>
  Router().get('/fees', (_request, response) => {
    response.json(feeTable(mirror));
  });
