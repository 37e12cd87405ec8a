-- When each set of current prices was first imported. The same set, given as new days later, is an old file.
create table fuel_price_files (
  source text primary key,
  as_of timestamptz not null
);

alter table fuel_prices drop previous_won;
