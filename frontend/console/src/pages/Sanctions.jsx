import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { koreanDate, sanctionStationsSchema } from '#rules';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { Reply } from '../components/Reply.jsx';
import { EditButton } from '../components/RowTools.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { useReply } from '../hooks/useReply.js';

const nameOf = ({ name, givenStationId }) => name || givenStationId;

const hasEnded = ({ endsOn }) =>
  Boolean(endsOn) && endsOn < koreanDate(Date.now());

function StationChoice({ sanction }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'stationIds' });
  const [q, setQ] = useState('');
  // The matched stations, and those ticked since: they stay listed while the search changes.
  const [listed, setListed] = useState(sanction.stations);
  const search = useReply(q.trim() && '/fuel-stations', {
    params: { q, all: true },
  });
  const isListed = ({ id }) => listed.some(station => station.id === id);

  function toggle(station, isChosen) {
    if (!isListed(station)) setListed([...listed, station]);
    const others = field.value.filter(id => id !== station.id);
    field.onChange(isChosen ? [...others, station.id] : others);
  }

  const choices = stations =>
    stations.map(station => (
      <label
        key={station.id}
        className="flex min-h-11 items-center gap-3 text-sm"
      >
        <input
          type="checkbox"
          className="size-4 shrink-0 accent-forest"
          checked={field.value.includes(station.id)}
          onChange={event => toggle(station, event.target.checked)}
        />
        <Titled
          title={station.name}
          detail={`${station.id} · ${station.address}`}
        />
      </label>
    ));

  return (
    <>
      <p className="rounded-xl bg-mist p-4 text-sm">{sanction.address}</p>
      <p className="text-sm text-ink-soft">{t('sanctions.howTo')}</p>
      <div>{choices(listed)}</div>
      <input
        type="search"
        className="control"
        aria-label={t('sanctions.search')}
        placeholder={t('sanctions.search')}
        maxLength={100}
        value={q}
        onChange={event => setQ(event.target.value)}
        // Enter here means "search", and must not settle the sanction.
        onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
      />
      {q.trim() && (
        <div className="max-h-56 overflow-y-auto">
          <Reply of={search}>
            {({ rows }) =>
              rows.length ? (
                choices(rows.filter(row => !isListed(row)))
              ) : (
                <p className="text-sm">{t('common.noMatch')}</p>
              )
            }
          </Reply>
        </div>
      )}
    </>
  );
}

export function Sanctions() {
  const { t } = useTranslation();
  function state({ settledAt, stations: { length } }) {
    if (settledAt) return <Tag tone="good">{t('sanctions.settled')}</Tag>;
    if (length === 1) return <Tag tone="good">{t('sanctions.matched')}</Tag>;
    if (length === 0) return <Tag tone="bad">{t('sanctions.unmatched')}</Tag>;
    return (
      <Tag tone="notice">{t('sanctions.several', { number: length })}</Tag>
    );
  }
  const period = ({ startsOn, endsOn }) =>
    (startsOn || endsOn) && `${startsOn ?? ''} ~ ${endsOn ?? ''}`;
  const columns = {
    listedAs: row => <Titled title={nameOf(row)} detail={row.address} />,
    violation: row => <Titled title={row.violation} detail={period(row)} />,
    keptOut: row =>
      hasEnded(row) ? (
        <Tag>{t('sanctions.ended')}</Tag>
      ) : (
        <Titled
          title={state(row)}
          detail={row.stations.map(({ name }) => name).join(', ')}
        />
      ),
  };
  const actions = row =>
    !hasEnded(row) && (
      <EditButton
        table="sanctions"
        id={row.id}
        label={t('sanctions.settle')}
        title={nameOf(row)}
        schema={sanctionStationsSchema}
        values={{ stationIds: row.stations.map(({ id }) => id) }}
      >
        <StationChoice sanction={row} />
      </EditButton>
    );
  return (
    <PagedGrid
      table="sanctions"
      columns={columns}
      actions={actions}
      allLabel={t('sanctions.all')}
      empty={t('sanctions.empty')}
    />
  );
}
