-- When each set of current prices was first imported. The same set, given as new days later, is an old file.
create table fuel_price_files (
  source text primary key,
  as_of timestamptz not null
);

alter table fuel_prices drop previous_won;

-- While a newer price of a fuel is held back, the stored one has no confirmed_at_ms that a plan would take
-- for fresh, and its station is as old as it is.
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
  with held as materialized (
    select split_part(key, ' ', 1) collate "C" as station_id, split_part(key, ' ', 2) collate "C" as fuel_type, max(as_of) as as_of
    from held_rows where kind = 'fuel' and not discarded
    group by 1, 2
  ), price as materialized (
    select station_id, fuel_type, won, confirmed_at, coalesce(held.as_of >= confirmed_at, false) as is_doubted, (
      select m.won[date_part('day', eve)::integer] from fuel_price_months m
      where (m.station_id, m.fuel_type, m.month) = (p.station_id, p.fuel_type, date_trunc('month', eve)::date)
    ) as prev_won
    from fuel_prices p left join held using (station_id, fuel_type),
      lateral (select confirmed_at at time zone interval '9 hours' - interval '1 day' as eve) korea
    where won > 0
  )
  select
    station_id,
    json_object_agg(fuel_type, won) as prices,
    json_strip_nulls(json_object_agg(fuel_type, prev_won)) as prev_prices,
    json_object_agg(fuel_type, case when is_doubted then 0 else (date_part('epoch', confirmed_at) * 1000)::bigint end) as confirmed_at_ms,
    coalesce(min(confirmed_at) filter (where is_doubted), max(confirmed_at)) as updated_at
  from price
  group by station_id
) sold on sold.station_id = s.id;
