-- One row for each kind of import that has run or been scheduled, and one for the charger sync.
create table feeds (
  kind text primary key,

  -- Files or URLs, read together. None means that the feed is not scheduled.
  sources jsonb not null default '[]',
  every_minutes integer,
  service_key text,
  daily_call_budget integer,

  next_run_at timestamptz,
  -- The process that runs a feed holds it until lease_until, and renews that as it works.
  lease_id uuid,
  lease_until timestamptz,
  failures integer not null default 0,
  -- What the next run needs to know, such as the calls made today.
  state jsonb not null default '{}',

  data_as_of timestamptz,
  last_success_at timestamptz,
  last_report jsonb,
  last_error text,
  last_error_at timestamptz
);
