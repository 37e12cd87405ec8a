-- The operator's toll data, which is laid over what the planner has built in. A row with no valid_from has always held.
create table toll_rates (
  id integer generated always as identity primary key,
  item text not null,
  value double precision not null,
  valid_from date not null,
  unique (item, valid_from)
);

-- A stretch of road: `road` is a name or a route number, cut to the bounds. `gates` lists names, with commas.
create table toll_sections (
  id integer generated always as identity primary key,
  name text not null,
  road text not null,
  system text check (system in ('closed', 'open', 'free')),
  lanes integer,
  gates text,
  south double precision,
  west double precision,
  north double precision,
  east double precision,
  valid_from date,
  unique nulls not distinct (name, valid_from)
);

-- `route` only tells gates of one name apart.
create table toll_gates (
  id integer generated always as identity primary key,
  name text not null,
  route text,
  lat double precision not null,
  lng double precision not null,
  unique nulls not distinct (name, route)
);

-- `place` is a gate or a stretch of the road; null is all of it.
create table toll_fares (
  id integer generated always as identity primary key,
  road text not null,
  place text,
  won integer not null,
  valid_from date,
  unique nulls not distinct (road, place, valid_from)
);
