import { Router } from 'express';
import { groupField, idField, REQUIRED } from '#rules';
import { validated } from '../../platform/http/validated.js';
import { feeTable, issuerRates } from './feeTable.js';

const roamingQuery = groupField({ issuer: idField().required(REQUIRED) });

export const feeRoutes = ({ mirror }) =>
  Router()
    .get('/fees', (_request, response) => {
      response.json(feeTable(mirror));
    })
    .get('/fees/roaming', ({ query }, response) => {
      const { issuer } = validated(roamingQuery, query);
      response.json(issuerRates(mirror.fees, issuer));
    });
