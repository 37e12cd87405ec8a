import { useTranslation } from 'react-i18next';
import { reportOutcomeSchema } from '#rules';
import { saveRow } from '../api/http.js';
import { ActButton } from '../components/ActButton.jsx';
import { Field } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { EditButton } from '../components/RowTools.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { useTableVersion } from '../hooks/useTableVersion.js';
import { formatTime, NONE } from '../utils/format.js';

const WholeText = ({ text }) => (
  <p className="max-w-md min-w-40 wrap-anywhere whitespace-pre-wrap">
    {text || NONE}
  </p>
);

function ReopenButton({ id, note }) {
  const { t } = useTranslation();
  const version = useTableVersion();
  return (
    <ActButton
      act={() => saveRow('reports', id, { resolved: false, note }, { version })}
    >
      {t('reports.reopen')}
    </ActButton>
  );
}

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
    text: row => <WholeText text={row.text} />,
    status: row =>
      row.resolvedAt ? (
        <div className="space-y-1">
          <Tag tone="good">{t('reports.resolved')}</Tag>
          <WholeText
            text={[row.resolvedBy, row.note].filter(Boolean).join(': ')}
          />
        </div>
      ) : (
        <Tag tone="notice">{t('reports.open')}</Tag>
      ),
  };

  const actions = ({ id, resolvedAt, note, text, stationName, stationId }) =>
    resolvedAt ? (
      <ReopenButton id={id} note={note} />
    ) : (
      <EditButton
        table="reports"
        id={id}
        label={t('reports.resolve')}
        title={stationName ?? stationId}
        submitLabel={t('reports.markResolved')}
        schema={reportOutcomeSchema}
        values={{ resolved: true, note }}
      >
        <div className="rounded-xl bg-mist p-4 text-sm">
          <WholeText text={text} />
        </div>
        <Field name="note" type="textarea" hint={t('reports.noteHint')} />
      </EditButton>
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
