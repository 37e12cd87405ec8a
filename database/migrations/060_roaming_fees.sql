-- A roaming rate may be for one issuer's card. With none, it is for any card that has no rate of its own.
alter table fee_rates
  add column issuer text check (issuer is null or card_type = 'roaming'),
  drop constraint fee_rates_operator_card_type_valid_from_speed_min_kw_max_kw_key,
  add unique nulls not distinct (operator, card_type, issuer, valid_from, speed, min_kw, max_kw);

-- The ministry's roaming workbook names its companies, and has no date. Names are matched to the
-- charger list when fees are read, so the two may be imported in either order.
create table roaming_names (
  name text collate "C" primary key,
  -- A busiId that the operator gave, in place of the match by name.
  operator text,
  given_at timestamptz not null
);

-- max_kw is exclusive.
create table roaming_rates (
  issuer_name text collate "C" not null references roaming_names,
  operator_name text collate "C" not null references roaming_names,
  min_kw double precision,
  max_kw double precision,
  won_per_kwh double precision not null check (won_per_kwh > 0)
);
