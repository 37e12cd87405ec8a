-- So that an older file overwrites no row. The stored rows take the time of their kind's latest import.
do $$
begin
  -- As a default, which writes none of what may be millions of rows.
  execute format('alter table known_addresses add given_at timestamptz not null default %L',
    coalesce((select data_as_of from feeds where kind = 'addresses'), 'epoch'));
  execute format('alter table rest_areas add given_at timestamptz not null default %L',
    coalesce((select data_as_of from feeds where kind = 'rest-areas'), 'epoch'));
end $$;

alter table known_addresses alter given_at set default now();
alter table rest_areas alter given_at set default now();
