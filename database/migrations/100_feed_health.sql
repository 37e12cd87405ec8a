-- last_error is the scheduled feed's alone. Both errors are wordings: { en, ko }, or one text.
alter table feeds
  alter last_error type jsonb using to_jsonb(last_error),
  add upload_error jsonb,
  add upload_error_at timestamptz,
  add last_run_at timestamptz;

update feeds
set upload_error = last_error, upload_error_at = last_error_at, last_error = null, last_error_at = null
where next_run_at is null;

-- The age of each thing that arrives on its own: a feed's source, or one of a kind's lists.
create table data_ages (
  kind text not null,
  part text not null,
  is_source boolean not null,
  as_of timestamptz not null,
  primary key (kind, part)
);

insert into data_ages
select 'fuel', case when fuel_type = 'lpg' then 'lpg' else 'fuel' end, false, max(confirmed_at)
from fuel_prices
group by 2;
