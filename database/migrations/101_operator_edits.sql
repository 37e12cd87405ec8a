-- The console's recent edits. An id is a version: a form that was opened before it is out of date.
create table operator_edits (
  id bigint generated always as identity primary key,
  table_name text not null,
  row_id text,
  operator text not null,
  -- The same for each try of one form.
  request_key text,
  edited_at timestamptz not null
);

-- The latest time that the server's clock has put on public data.
create view latest_stamp as
select greatest(
  (select max(greatest(last_success_at, last_run_at)) from feeds),
  (select max(edited_at) from operator_edits)
) as stamp;
