import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReply } from '../hooks/useReply.js';
import { formatNumber } from '../utils/format.js';
import { Button } from './Button.jsx';
import { Grid } from './Grid.jsx';
import { Placeholder, Reply } from './Reply.jsx';

function Pager({ page, pageSize, total, onPage }) {
  const { t } = useTranslation();
  const last = Math.min(page * pageSize, total);
  const [from, to, of] = [(page - 1) * pageSize + 1, last, total].map(
    formatNumber,
  );
  return (
    <div className="flex flex-wrap items-center justify-end gap-2 text-sm text-ink-soft">
      <span className="px-2">{t('common.range', { from, to, of })}</span>
      {total > pageSize && (
        <>
          <Button disabled={page === 1} onClick={() => onPage(page - 1)}>
            {t('common.previous')}
          </Button>
          <Button disabled={last === total} onClick={() => onPage(page + 1)}>
            {t('common.next')}
          </Button>
        </>
      )}
    </div>
  );
}

/** A searchable table of the backend's. `allLabel` offers the rows that need no work too. */
export function PagedGrid({ table, empty, allLabel, tools, ...grid }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState({ page: 1, q: '', all: false });
  const narrow = change => setQuery({ ...query, ...change, page: 1 });
  const reply = useReply(`/${table}`, { params: query });

  return (
    <section className="space-y-4">
      <div className="flex flex-wrap items-center gap-4">
        <input
          type="search"
          aria-label={t('common.search')}
          placeholder={t('common.search')}
          maxLength={100}
          className="control max-w-xs"
          value={query.q}
          onChange={event => narrow({ q: event.target.value })}
        />
        {allLabel && (
          <label className="flex min-h-11 items-center gap-2 text-sm">
            <input
              type="checkbox"
              className="size-4 accent-forest"
              checked={query.all}
              onChange={event => narrow({ all: event.target.checked })}
            />
            {allLabel}
          </label>
        )}
        <div className="ml-auto flex flex-wrap justify-end gap-2">{tools}</div>
      </div>
      <Reply of={reply}>
        {({ rows, ...paging }) =>
          rows.length === 0 ? (
            <Placeholder>{query.q ? t('common.noMatch') : empty}</Placeholder>
          ) : (
            <>
              <Grid rows={rows} {...grid} />
              <Pager
                {...paging}
                onPage={page => setQuery({ ...query, page })}
              />
            </>
          )
        }
      </Reply>
    </section>
  );
}
