create table charge_stations (
  id text collate "C" primary key,
  name text not null,
  address text not null,
  operator text not null,
  operator_name text not null,
  station_type text not null,
  is_highway boolean not null,
  parking_fee text not null check (parking_fee in ('free', 'paid', 'unknown')),
  hours_text text not null,
  lat double precision not null,
  lng double precision not null,
  described_at timestamptz not null
);

-- Half a million rows, so no foreign key and no second index. Spare room in each page lets a
-- status change leave the index alone.
create table chargers (
  station_id text collate "C" not null,
  id text collate "C" not null,
  speed text not null,
  kw real,
  -- Comma-separated. Empty for a plug that no car in the app has (AC 3-phase).
  connectors text not null,
  restricted boolean not null,
  -- The row stays, so that an older file cannot bring the charger back.
  removed boolean not null,
  described_at timestamptz not null,
  status text not null,
  status_at timestamptz not null,
  -- Whether charger_sync.confirmed_at vouches for the status too.
  synced boolean not null,
  -- The end of the last charging session that was counted in charge_usage.
  session_ended_at timestamptz,
  primary key (station_id, id)
) with (fillfactor = 85);

create table charger_sync (
  only_row boolean primary key default true check (only_row),
  confirmed_at timestamptz,
  sampled_at timestamptz
);

insert into charger_sync default values;

-- Running totals in which older observations fade. busy[h + 1] of seen[h + 1] working chargers
-- were in use during hour h in Korea.
create table charge_usage (
  station_id text collate "C" primary key,
  busy real[] not null default array_fill(0, array[24]),
  seen real[] not null default array_fill(0, array[24]),
  sessions real not null default 0,
  session_minutes real not null default 0
);

create view charge_station_usage as
select
  station_id,
  case when 0 < any (seen) then array(
    select round(100 * hour.busy / nullif(hour.seen, 0))::integer
    from unnest(busy, seen) as hour (busy, seen)
  ) end as hourly_busy,
  round(session_minutes / nullif(sessions, 0))::integer as avg_dwell_min
from charge_usage;

-- speed, min_kw and max_kw (exclusive) each narrow a rate when they are not null.
create table fee_rates (
  id integer generated always as identity primary key,
  operator text not null,
  speed text check (speed in ('fast', 'slow')),
  min_kw double precision,
  max_kw double precision,
  card_type text not null check (card_type in ('ministry', 'member', 'roaming')),
  won_per_kwh double precision not null check (won_per_kwh > 0),
  valid_from date not null,
  given_at timestamptz not null,
  unique nulls not distinct (operator, card_type, valid_from, speed, min_kw, max_kw)
);

-- The ministry's own tariff, by rated output. Any import or edit is newer than these rows.
insert into fee_rates (operator, min_kw, max_kw, card_type, won_per_kwh, valid_from, given_at)
select 'ME', min_kw, max_kw, card_type, won_per_kwh, valid_from::date, 'epoch'
from (
  values
    (null, 100, 324.4, '2022-09-01'),
    (100, null, 347.2, '2022-09-01'),
    (null, 30, 295.0, '2026-08-01'),
    (30, 50, 307.2, '2026-08-01'),
    (50, 100, 325.6, '2026-08-01'),
    (100, 200, 348.4, '2026-08-01'),
    (200, null, 393.1, '2026-08-01')
) as tariff (min_kw, max_kw, won_per_kwh, valid_from),
unnest(array['ministry', 'member']) as card_type;
