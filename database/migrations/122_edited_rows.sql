-- For each row of a list that both files and the console write, by its key: what the last file said of it,
-- and whether the operator has since changed or deleted it. It outlives the row, so that a delete stays.
create table list_rows (
  list text not null,
  key text collate "C" not null,
  filed jsonb,
  edited boolean not null default false,
  as_of timestamptz not null,
  primary key (list, key)
);

insert into list_rows (list, key, as_of)
select 'feeRates', concat(operator, '|', card_type, '|', issuer, '|', valid_from, '|', speed, '|', min_kw, '|', max_kw), given_at
from fee_rates
on conflict do nothing;

alter table fee_rates drop given_at;

insert into list_rows (list, key, as_of)
select list, key, data_as_of
from feeds, (
  select 'tollRates' as list, concat(item, '|', valid_from) as key from toll_rates
  union select 'tollSections', concat(name, '|', valid_from) from toll_sections
  union select 'tollGates', concat(name, '|', route) from toll_gates
  union select 'tollFares', concat(road, '|', place, '|', valid_from) from toll_fares
) stored
where kind = 'tolls' and data_as_of is not null;
