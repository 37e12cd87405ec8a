-- Imported addresses with positions. `key` is a station's address_key, and `street` a road or a lot's 동 or 리.
create table known_addresses (
  key text collate "C" primary key,
  street text collate "C" not null,
  main_number integer not null,
  number text not null,
  -- The words that say where, widest first, with spaces between.
  areas text not null,
  lat double precision not null,
  lng double precision not null
);

create index known_addresses_by_street on known_addresses (street, main_number);

-- `towards` is the city that the name gives as its direction, or empty.
create table rest_areas (
  name text not null,
  towards text not null,
  direction text not null check (direction in ('up', 'down', 'both', 'unknown')),
  lat double precision not null,
  lng double precision not null,
  primary key (name, towards, direction)
);

-- What was made of a station's name and address, with so many charging stations as evidence.
-- lat and lng are null where the evidence was too weak.
create table fuel_estimates (
  station_id text collate "C" primary key,
  name text not null,
  address text not null,
  charge_stations integer not null,
  lat double precision,
  lng double precision
);

-- Twin rest areas share an address, so they go by name. Elsewhere a name alone is wrong too often.
-- A site keeps its position when it is listed under a new id.
create or replace view fuel_station_places as
select
  id,
  coalesce(lat, estimated_lat) as lat,
  coalesce(lng, estimated_lng) as lng,
  has_car_wash,
  has_store,
  lat is null and estimated_lat is not null as approximate
from (
  select
    s.id,
    coalesce(own.lat, by_address.lat, by_name.lat, site.lat, known.lat) as lat,
    coalesce(own.lng, by_address.lng, by_name.lng, site.lng, known.lng) as lng,
    coalesce(own.has_car_wash, by_address.has_car_wash, by_name.has_car_wash) as has_car_wash,
    coalesce(own.has_store, by_address.has_store, by_name.has_store) as has_store,
    estimate.lat as estimated_lat,
    estimate.lng as estimated_lng
  from fuel_stations s
  left join fuel_positions own on own.station_id = s.id
  left join fuel_keyed_positions by_address on by_address.key = s.address_key
  left join fuel_keyed_positions by_name on by_name.key = s.name_key and s.is_highway
  left join (
    select distinct on (key) coalesce(address_key, name_key || address) as key, lat, lng
    from fuel_stations join fuel_positions on station_id = id
    where lat is not null
    order by key, given_at desc, id
  ) site on site.key = coalesce(s.address_key, s.name_key || s.address)
  left join known_addresses known on known.key = s.address_key
  left join fuel_estimates estimate on (estimate.station_id, estimate.address) = (s.id, s.address)
) sources;

create or replace view fuel_station_details as
select
  s.id, s.name, s.brand, s.brand_name, s.address, s.district, place.lat, place.lng,
  sold.prices, sold.prev_prices, sold.confirmed_at_ms, sold.updated_at,
  s.is_self, place.has_car_wash, place.has_store, s.is_highway,
  coalesce(s.quality_certified, false) as quality_certified,
  s.id in (
    select station_id from sanction_stations join current_sanctions c on c.id = sanction_id
  ) as sanction_listed,
  place.approximate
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
