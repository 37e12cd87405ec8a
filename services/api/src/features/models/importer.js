import { noteCount, noteOutcome } from '../../importing/report.js';
import { saveModelFigures } from './repository.js';

const MODELS = { en: 'models', ko: '모델' };

export async function importModels(trx, { models }, { asOf, report }) {
  noteCount(report, MODELS, models.length);
  noteOutcome(report, MODELS, await saveModelFigures(trx, models, { asOf }));
}
