-- Each day rewrites all of its month's rows. With room in their pages, that leaves the indexes alone.
alter table fuel_price_months set (fillfactor = 50);

-- So that one month is read without the years before it.
create index on fuel_price_months (month);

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
  ), moment as materialized (
    -- A file gives all its prices one time, so there are few.
    select confirmed_at, (date_part('epoch', confirmed_at) * 1000)::bigint as ms,
      date_trunc('month', eve)::date as eve_month, date_part('day', eve)::integer as eve_day
    from (select distinct confirmed_at from fuel_prices where won > 0) times,
      lateral (select confirmed_at at time zone interval '9 hours' - interval '1 day' as eve) korea
  ), price as materialized (
    select p.station_id, p.fuel_type, p.won, confirmed_at, ms, m.won[eve_day] as prev_won,
      coalesce(held.as_of >= confirmed_at, false) as is_doubted
    from fuel_prices p
    join moment using (confirmed_at)
    left join held using (station_id, fuel_type)
    left join (select * from fuel_price_months where month = any (array(select distinct eve_month from moment))) m
      on (m.station_id, m.fuel_type, m.month) = (p.station_id, p.fuel_type, eve_month)
    where p.won > 0
  )
  select
    station_id,
    json_object_agg(fuel_type, won) as prices,
    json_strip_nulls(json_object_agg(fuel_type, prev_won)) as prev_prices,
    json_object_agg(fuel_type, case when is_doubted then 0 else ms end) as confirmed_at_ms,
    coalesce(min(confirmed_at) filter (where is_doubted), max(confirmed_at)) as updated_at
  from price
  group by station_id
) sold on sold.station_id = s.id;
