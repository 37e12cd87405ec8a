import { useTranslation } from 'react-i18next';
import { reportOutcomeSchema } from '#rules';
import { saveRow } from '../api/http.js';
import { ActButton } from '../components/ActButton.jsx';
import { Field } from '../components/Field.jsx';
import { FormButton } from '../components/FormButton.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { formatTime, NONE } from '../utils/format.js';

const DriversText = ({ text }) => (
  <p className="max-h-40 max-w-md min-w-40 overflow-y-auto wrap-anywhere whitespace-pre-wrap">
    {text || NONE}
  </p>
);

export function Reports() {
  const { t } = useTranslation();
  const columns = {
    createdAt: row => (
      <Titled
        title={formatTime(row.createdAt)}
        detail={row.appVersion && t('reports.app', { version: row.appVersion })}
      />
    ),
    station: row => (
      <Titled
        title={row.stationName ?? t('reports.unknownStation')}
        detail={row.stationId}
      />
    ),
    type: row => <Tag>{t(`reportType.${row.type}`)}</Tag>,
    text: row => <DriversText text={row.text} />,
    status: row =>
      row.resolvedAt ? (
        <Titled
          title={<Tag tone="good">{t('reports.resolved')}</Tag>}
          detail={[row.resolvedBy, row.note].filter(Boolean).join(': ')}
        />
      ) : (
        <Tag tone="notice">{t('reports.open')}</Tag>
      ),
  };

  const actions = ({ id, resolvedAt, note, text, stationName, stationId }) =>
    resolvedAt ? (
      <ActButton act={() => saveRow('reports', id, { resolved: false, note })}>
        {t('reports.reopen')}
      </ActButton>
    ) : (
      <FormButton
        label={t('reports.resolve')}
        title={stationName ?? stationId}
        submitLabel={t('reports.markResolved')}
        schema={reportOutcomeSchema}
        values={{ resolved: true, note }}
        onSubmit={outcome => saveRow('reports', id, outcome)}
      >
        <div className="rounded-xl bg-mist p-4 text-sm">
          <DriversText text={text} />
        </div>
        <Field name="note" type="textarea" hint={t('reports.noteHint')} />
      </FormButton>
    );

  return (
    <PagedGrid
      table="reports"
      columns={columns}
      actions={actions}
      allLabel={t('reports.all')}
      empty={t('reports.empty')}
    />
  );
}
