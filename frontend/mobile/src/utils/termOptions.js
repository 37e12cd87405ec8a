import { i18n } from '@/i18n';

/** Values of the shared vocabulary as `{ value, label }` choices. */
export const termOptions = (term, values) =>
  values.map(value => ({ value, label: i18n.t(`terms.${term}.${value}`) }));
