create table subsidy_regions (
  code text primary key,
  name text not null,
  -- The short name, such as 경기. Empty for the nationwide programme.
  province text not null,
  unique (province, name)
);

-- Published by name and with no code, so it may arrive before its region does.
create table subsidy_statuses (
  province text not null,
  region_name text not null,
  status text check (status in ('open', 'closed', 'reallocated')),
  remaining integer check (remaining >= 0),
  updated_at timestamptz not null,
  primary key (province, region_name)
);

create view subsidy_region_statuses as
select r.code as region_code, r.name as region_name, r.province, s.status, s.remaining, s.updated_at
from subsidy_regions r
left join subsidy_statuses s on (s.province, s.region_name) = (r.province, r.name);

create table subsidy_models (
  code text primary key,
  name text not null,
  maker text not null
);

create table subsidy_amounts (
  model_code text not null references subsidy_models on delete cascade,
  region_code text not null references subsidy_regions,
  year integer not null,
  national_won integer not null check (national_won >= 0),
  local_won integer not null check (local_won >= 0),
  given_at timestamptz not null,
  primary key (model_code, region_code)
);

create table recalls (
  id text primary key,
  maker text not null,
  title text not null,
  defect text not null,
  published_at date not null,
  given_at timestamptz not null
);

create table recall_periods (
  recall_id text not null references recalls on delete cascade,
  model_name text not null,
  production_from date,
  production_to date
);

create index on recall_periods (recall_id);
create index on recall_periods (model_name);
