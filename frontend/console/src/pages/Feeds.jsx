import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHARGER_SYNC, feedSchema } from '#rules';
import { http, removeRow } from '../api/http.js';
import { ActButton } from '../components/ActButton.jsx';
import { Button } from '../components/Button.jsx';
import { Field, FieldRow } from '../components/Field.jsx';
import { Grid } from '../components/Grid.jsx';
import { ImportReport } from '../components/ImportReport.jsx';
import { Notice } from '../components/Notice.jsx';
import { Reply } from '../components/Reply.jsx';
import { EditButton } from '../components/RowTools.jsx';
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
    <EditButton
      table="feeds"
      id={kind}
      label={t('feeds.feed')}
      title={t(`feedKind.${kind}`)}
      schema={schema}
      values={{
        sources: sources.join('\n'),
        everyMinutes: everyMinutes ?? defaults.everyMinutes,
        dailyCallBudget: dailyCallBudget ?? defaults.dailyCallBudget,
      }}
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
    </EditButton>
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
      <div className="flex flex-wrap gap-2">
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

const Outcome = ({ tone, title, children }) => (
  <div className="max-w-xs space-y-1">
    <Tag tone={tone}>{title}</Tag>
    {children && <p className="min-w-40 text-xs wrap-anywhere">{children}</p>}
  </div>
);

/** The feed's own health comes first. A failed upload is told beneath it, and does not change it. */
function LastRun({ feed }) {
  const { t } = useTranslation();
  const { late, lastError, lastSuccessAt, uploadError } = feed;
  const since = (key, time) => t(key, { when: formatFromNow(time) });
  if (!(late || lastError || lastSuccessAt || uploadError)) return NONE;
  return (
    <div className="space-y-2">
      {late && (
        <Outcome tone="bad" title={since('feeds.late', feed.nextRunAt)}>
          {t('feeds.lateHint')}
        </Outcome>
      )}
      {lastError && (
        <Outcome tone="bad" title={since('feeds.failed', feed.lastErrorAt)}>
          {lastError}
        </Outcome>
      )}
      {lastSuccessAt && !late && !lastError && (
        <Outcome tone="good" title={formatFromNow(lastSuccessAt)} />
      )}
      {uploadError && (
        <Outcome title={since('feeds.uploadFailed', feed.uploadErrorAt)}>
          {uploadError}
        </Outcome>
      )}
    </div>
  );
}

export function Feeds() {
  const { t } = useTranslation();
  const { sample } = useSession();
  const reply = useReply(!sample && '/feeds', { everyMs: 5000 });
  const [report, setReport] = useState(null);
  if (sample) return <Notice>{t('feeds.sample')}</Notice>;

  const columns = {
    data: feed => (
      <span className="font-medium">{t(`feedKind.${feed.kind}`)}</span>
    ),
    age: ({ dataAsOf, oldestPart }) =>
      dataAsOf ? (
        <Titled
          title={formatFromNow(dataAsOf)}
          detail={[formatTime(dataAsOf), oldestPart]
            .filter(Boolean)
            .join(' · ')}
        />
      ) : (
        t('feeds.never')
      ),
    lastRun: feed => <LastRun feed={feed} />,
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
