import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHARGER_SYNC, feedSchema } from '#rules';
import { http, removeRow, saveRow } from '../api/http.js';
import { ActButton } from '../components/ActButton.jsx';
import { Button } from '../components/Button.jsx';
import { Field, FieldRow } from '../components/Field.jsx';
import { FormButton } from '../components/FormButton.jsx';
import { Grid } from '../components/Grid.jsx';
import { ImportReport } from '../components/ImportReport.jsx';
import { Notice } from '../components/Notice.jsx';
import { Reply } from '../components/Reply.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { UploadButton } from '../components/UploadButton.jsx';
import { useReply } from '../hooks/useReply.js';
import { useSession } from '../hooks/useSession.js';
import {
  formatFromNow,
  formatNumber,
  formatTime,
  NONE,
} from '../utils/format.js';

const linesOf = text => text.split('\n').filter(line => line.trim());

const schema = feedSchema.shape({
  sources: feedSchema.fields.sources.transform((_cast, text) => linesOf(text)),
});

function FeedButton({ feed }) {
  const { t } = useTranslation();
  const { kind, sources, everyMinutes, dailyCallBudget, hasServiceKey } = feed;
  const defaults = feedSchema.getDefault();
  const isSync = kind === CHARGER_SYNC;
  return (
    <FormButton
      label={t('feeds.feed')}
      title={t(`feedKind.${kind}`)}
      schema={schema}
      values={{
        sources: sources.join('\n'),
        everyMinutes: everyMinutes ?? defaults.everyMinutes,
        dailyCallBudget: dailyCallBudget ?? defaults.dailyCallBudget,
      }}
      onSubmit={values => saveRow('feeds', kind, values)}
    >
      <Field
        name="sources"
        type={isSync ? 'url' : 'textarea'}
        hint={t(isSync ? 'feeds.syncHint' : 'feeds.sourcesHint')}
      />
      {isSync ? (
        <FieldRow>
          <Field
            name="serviceKey"
            type="password"
            autoComplete="new-password"
            hint={hasServiceKey && t('feeds.keyKept')}
          />
          <Field name="dailyCallBudget" inputMode="numeric" />
        </FieldRow>
      ) : (
        <Field name="everyMinutes" inputMode="numeric" />
      )}
    </FormButton>
  );
}

function Schedule({ feed }) {
  const { t } = useTranslation();
  const { kind, sources, running, nextRunAt } = feed;
  if (sources.length === 0)
    return kind === CHARGER_SYNC ? NONE : t('feeds.manual');
  const pace =
    kind === CHARGER_SYNC
      ? t('feeds.calls', {
          used: formatNumber(feed.callsToday),
          budget: formatNumber(feed.dailyCallBudget),
        })
      : t('feeds.every', { minutes: formatNumber(feed.everyMinutes) });
  const isDue = running || Date.parse(nextRunAt) <= Date.now();
  const next = isDue
    ? t(running ? 'feeds.running' : 'feeds.due')
    : t('feeds.next', { when: formatFromNow(nextRunAt) });
  return (
    <div className="space-y-2">
      <Titled title={`${pace} · ${next}`} detail={sources.join(', ')} />
      <div className="flex gap-2">
        <ActButton act={() => http.post(`/feeds/${kind}/run`)}>
          {t('feeds.runNow')}
        </ActButton>
        <ActButton
          look="danger"
          question={t('feeds.confirmStop')}
          act={() => removeRow('feeds', kind)}
        >
          {t('feeds.stop')}
        </ActButton>
      </div>
    </div>
  );
}

export function Feeds() {
  const { t } = useTranslation();
  const { sample } = useSession();
  const reply = useReply(!sample && '/feeds', { everyMs: 5000 });
  const [report, setReport] = useState(null);
  if (sample) return <Notice>{t('feeds.sample')}</Notice>;

  function lastRun({ lastError, lastErrorAt, lastSuccessAt }) {
    if (!lastError)
      return lastSuccessAt ? (
        <Tag tone="good">{formatFromNow(lastSuccessAt)}</Tag>
      ) : (
        NONE
      );
    return (
      <div className="max-w-xs min-w-40 space-y-1">
        <Tag tone="bad">
          {t('feeds.failed', { when: formatFromNow(lastErrorAt) })}
        </Tag>
        <p className="text-xs wrap-anywhere">{lastError}</p>
      </div>
    );
  }
  const columns = {
    data: feed => (
      <span className="font-medium">{t(`feedKind.${feed.kind}`)}</span>
    ),
    age: ({ dataAsOf }) =>
      dataAsOf ? (
        <Titled title={formatFromNow(dataAsOf)} detail={formatTime(dataAsOf)} />
      ) : (
        t('feeds.never')
      ),
    lastRun,
    source: feed => <Schedule feed={feed} />,
  };
  const actions = feed => (
    <>
      {feed.lastReport && (
        <Button onClick={() => setReport(feed.lastReport)}>
          {t('feeds.report')}
        </Button>
      )}
      {feed.kind !== CHARGER_SYNC && (
        <UploadButton kind={feed.kind} label={t('feeds.upload')} />
      )}
      <FeedButton feed={feed} />
    </>
  );
  return (
    <>
      <Reply of={reply}>
        {({ feeds }) => (
          <Grid
            rows={feeds}
            idOf={feed => feed.kind}
            columns={columns}
            actions={actions}
          />
        )}
      </Reply>
      {report && (
        <ImportReport report={report} onClose={() => setReport(null)} />
      )}
    </>
  );
}
