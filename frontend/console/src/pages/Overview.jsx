import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { Grid } from '../components/Grid.jsx';
import { Notice } from '../components/Notice.jsx';
import { Reply } from '../components/Reply.jsx';
import { useReply } from '../hooks/useReply.js';
import { formatNumber, NONE } from '../utils/format.js';

/** Each count of the overview, and the page that deals with it. */
const COUNTS = {
  openReports: '/reports',
  heldRows: '/held',
  unsettledSanctions: '/sanctions',
  unplacedStations: '/positions',
  failingFeeds: '/data',
};

function Share({ count, of }) {
  if (of === 0) return NONE;
  // Rounded down, so that 100% means all.
  const percent = Math.floor((100 * count) / of);
  return (
    <div className="flex flex-wrap items-center gap-x-3">
      <div
        aria-hidden
        className="h-2 w-24 shrink-0 overflow-hidden rounded-full bg-rule"
      >
        <div className="h-full bg-leaf" style={{ width: `${percent}%` }} />
      </div>
      <span className="whitespace-nowrap">
        {formatNumber(count)}{' '}
        <span className="text-ink-soft">({percent}%)</span>
      </span>
    </div>
  );
}

export function Overview() {
  const { t } = useTranslation();
  const reply = useReply('/overview', { everyMs: 30_000 });
  const columns = {
    fuel: row => (
      <span className="font-medium">{t(`fuelType.${row.fuelType}`)}</span>
    ),
    selling: row => formatNumber(row.selling),
    placed: row => <Share count={row.placed} of={row.selling} />,
    usable: row => <Share count={row.usable} of={row.selling} />,
  };
  return (
    <Reply of={reply}>
      {({ notReady, coverage, chargers, ...counts }) => (
        <>
          {notReady && (
            <Notice>
              {t('overview.notReady')}
              <span lang="en" className="mt-1 block text-xs">
                {notReady}
              </span>
            </Notice>
          )}
          <div className="grid grid-cols-2 gap-4 xl:grid-cols-5">
            {Object.entries(COUNTS).map(([name, path]) => (
              <Link
                key={name}
                to={path}
                className="sheet p-4 md:p-6 transition-colors hover:border-leaf"
              >
                <p className="text-sm text-ink-soft">{t(`overview.${name}`)}</p>
                <p className="text-3xl font-semibold">
                  {formatNumber(counts[name])}
                </p>
              </Link>
            ))}
          </div>
          <section className="space-y-3">
            <h2 className="text-lg font-semibold">{t('overview.coverage')}</h2>
            <p className="text-sm text-ink-soft">
              {t('overview.coverageHint')}
            </p>
            <Grid
              rows={coverage}
              idOf={row => row.fuelType}
              columns={columns}
            />
            <p className="text-sm text-ink-soft">
              {t('overview.chargers', {
                total: formatNumber(chargers.total),
                unknown: formatNumber(chargers.unknown),
              })}
            </p>
          </section>
        </>
      )}
    </Reply>
  );
}
