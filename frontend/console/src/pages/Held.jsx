import { useTranslation } from 'react-i18next';
import { saveRow } from '../api/http.js';
import { ActButton } from '../components/ActButton.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { formatTime } from '../utils/format.js';

export function Held() {
  const { t } = useTranslation();
  const columns = {
    data: row => (
      <Titled title={row.subject} detail={t(`feedKind.${row.kind}`)} />
    ),
    reason: row => (
      <p className="max-w-md wrap-anywhere first-letter:uppercase">
        {row.reason}
      </p>
    ),
    publishedAt: row => formatTime(row.asOf),
  };
  const actions = ({ id, subject, discarded }) => (
    <>
      {discarded ? (
        <span className="self-center">
          <Tag>{t('held.discarded')}</Tag>
        </span>
      ) : (
        <ActButton act={() => saveRow('held', id, { confirmed: false })}>
          {t('held.discard')}
        </ActButton>
      )}
      <ActButton
        question={t('held.question', { subject })}
        act={() => saveRow('held', id, { confirmed: true })}
      >
        {t('held.confirm')}
      </ActButton>
    </>
  );
  return (
    <PagedGrid
      table="held"
      columns={columns}
      actions={actions}
      allLabel={t('held.all')}
      empty={t('held.empty')}
    />
  );
}
