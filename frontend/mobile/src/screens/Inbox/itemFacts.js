import { i18n } from '@/i18n';
import { formatDate, joinFacts } from '@/utils/format';

export const itemFacts = ({ kind, receivedAt }) =>
  joinFacts(
    i18n.t(`inbox.kind.${kind}`),
    i18n.t('inbox.received', { date: formatDate(receivedAt) }),
  );
