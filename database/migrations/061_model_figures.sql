-- Official figures of car models. The economy list and the range list each keep their own rows.
create table model_figures (
  list text not null check (list in ('economy', 'range')),
  -- The name less its case, spacing and punctuation.
  name_key text collate "C" not null,
  -- 0 where the list gives none.
  year integer not null,
  name text not null,
  maker text not null,
  -- As the fields of a vehicle.
  figures jsonb not null,
  given_at timestamptz not null,
  primary key (list, name_key, year)
);
