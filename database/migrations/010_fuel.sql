-- Positions, prices and sanctions arrive in separate files, in any order, so they have no foreign
-- keys to the stations. The view fuel_station_details puts them together.

create table fuel_stations (
  id text collate "C" primary key,
  name text not null,
  brand text not null,
  brand_name text not null,
  address text not null,
  district text not null,
  address_key text collate "C",
  name_key text collate "C",
  is_self boolean,
  is_highway boolean not null,
  -- A site in both of Opinet's lists often has another brand for its LPG.
  described_by text not null check (described_by in ('fuel', 'lpg')),
  described_at timestamptz not null,
  quality_certified boolean,
  quality_checked_at timestamptz
) with (fillfactor = 50);

-- The newest word on each fuel. A price of 0 says "not sold", and keeps an older file from undoing that.
create table fuel_prices (
  station_id text collate "C" not null,
  fuel_type text collate "C" not null check (fuel_type in ('gasoline', 'premium', 'diesel', 'lpg')),
  won integer not null check (won >= 0),
  confirmed_at timestamptz not null,
  primary key (station_id, fuel_type)
) with (fillfactor = 50);

-- A row a day would make 10 million rows a year; a row a month makes 340,000. Both arrays are
-- indexed by the day of the month in Korea, and hold null for a day that nobody reported.
create table fuel_price_months (
  station_id text collate "C" not null,
  fuel_type text collate "C" not null,
  month date not null,
  won smallint[] not null,
  minute_of_day smallint[] not null,
  primary key (station_id, fuel_type, month)
);

create table fuel_positions (
  station_id text collate "C" primary key,
  lat double precision,
  lng double precision,
  has_car_wash boolean,
  has_store boolean,
  given_at timestamptz not null
);

-- Positions given with no station id, under each key that a station may share with them.
-- A key that one file puts in two places has no position.
create table fuel_keyed_positions (
  key text collate "C" primary key,
  lat double precision,
  lng double precision,
  has_car_wash boolean,
  has_store boolean,
  given_at timestamptz not null
);

create table sanctions (
  id text primary key,
  name text not null,
  address text not null,
  given_station_id text,
  violation text not null,
  starts_on date,
  ends_on date,
  listed_at timestamptz not null,
  -- Set once an operator has chosen its stations. Matching then leaves it alone.
  settled_at timestamptz
);

create table sanction_stations (
  sanction_id text not null references sanctions on delete cascade,
  station_id text collate "C" not null,
  primary key (sanction_id, station_id)
);

-- When a publisher last gave a whole part (a district, an operator) of one of its lists.
-- What that part held before and did not hold then has gone.
create table listed_parts (
  list text not null check (list in ('fuel', 'lpg', 'chargers')),
  part text not null,
  listed_at timestamptz not null,
  primary key (list, part)
);

create view fuel_price_days as
select m.station_id, m.fuel_type, m.month + (d.day::integer - 1) as date, d.won::integer as won
from fuel_price_months m, unnest(m.won) with ordinality as d (won, day)
where d.won > 0;

create view current_sanctions as
select * from sanctions
where ends_on is null or ends_on >= (now() at time zone interval '9 hours')::date;

-- Twin rest areas share an address, so they go by name. Elsewhere a name alone is wrong too often.
create view fuel_station_places as
select
  s.id,
  coalesce(own.lat, by_address.lat, by_name.lat) as lat,
  coalesce(own.lng, by_address.lng, by_name.lng) as lng,
  coalesce(own.has_car_wash, by_address.has_car_wash, by_name.has_car_wash) as has_car_wash,
  coalesce(own.has_store, by_address.has_store, by_name.has_store) as has_store
from fuel_stations s
left join fuel_positions own on own.station_id = s.id
left join fuel_keyed_positions by_address on by_address.key = s.address_key
left join fuel_keyed_positions by_name on by_name.key = s.name_key and s.is_highway;

-- Every station that sells something. lat and lng are null until it has been placed.
create view fuel_station_details as
select
  s.id, s.name, s.brand, s.brand_name, s.address, s.district, place.lat, place.lng,
  sold.prices, sold.prev_prices, sold.confirmed_at_ms, sold.updated_at,
  s.is_self, place.has_car_wash, place.has_store, s.is_highway,
  coalesce(s.quality_certified, false) as quality_certified,
  s.id in (
    select station_id from sanction_stations join current_sanctions c on c.id = sanction_id
  ) as sanction_listed
from fuel_stations s
join fuel_station_places place on place.id = s.id
join (
  with price as materialized (
    select station_id, fuel_type, won, confirmed_at, (
      select m.won[date_part('day', eve)::integer] from fuel_price_months m
      where (m.station_id, m.fuel_type, m.month) = (p.station_id, p.fuel_type, date_trunc('month', eve)::date)
    ) as prev_won
    from fuel_prices p, lateral (select confirmed_at at time zone interval '9 hours' - interval '1 day' as eve) korea
    where won > 0
  )
  select
    station_id,
    json_object_agg(fuel_type, won) as prices,
    json_strip_nulls(json_object_agg(fuel_type, prev_won)) as prev_prices,
    json_object_agg(fuel_type, (date_part('epoch', confirmed_at) * 1000)::bigint) as confirmed_at_ms,
    max(confirmed_at) as updated_at
  from price
  group by station_id
) sold on sold.station_id = s.id;
