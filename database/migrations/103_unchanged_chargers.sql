-- Most rows of a full list have not changed. A `listed` row was in the latest one, so that
-- charger_sync.listed_at counts as its described_at and its status_at, with no row written.
alter table charger_sync add listed_at timestamptz;
alter table charge_stations add listed boolean not null default true;
alter table chargers add listed boolean not null default true;

update charger_sync set listed_at = (select mode() within group (order by described_at) from chargers);
update charge_stations set listed = false where described_at < (select listed_at from charger_sync);
update chargers set listed = false where least(described_at, status_at) < (select listed_at from charger_sync);

alter table charge_stations alter listed set default false;
alter table chargers alter listed set default false;

-- A session is counted on the row that its status is written to. Older ones fade.
alter table chargers
  add sessions real not null default 0,
  add session_minutes real not null default 0;

update chargers set sessions = used.sessions, session_minutes = used.session_minutes
from charge_usage used
where used.sessions > 0 and chargers.station_id = used.station_id
  and chargers.id = (select min(id) from chargers first where first.station_id = used.station_id);

drop view charge_station_usage;
alter table charge_usage drop sessions, drop session_minutes;

create view charge_station_usage as
select
  station.id as station_id,
  case when 0 < any (seen) then array(
    select round(100 * hour.busy / nullif(hour.seen, 0))::integer
    from unnest(busy, seen) as hour (busy, seen)
  ) end as hourly_busy,
  (
    select round(sum(session_minutes) / nullif(sum(sessions), 0))::integer
    from chargers where chargers.station_id = station.id
  ) as avg_dwell_min
from charge_stations station
left join charge_usage on charge_usage.station_id = station.id;
