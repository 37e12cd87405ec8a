-- A digest of the file that a held row came from, so that a later file which repeats the row can be told from that one.
alter table held_rows add source text;

-- A station whose position fails the check is stored with its chargers, but is not on the map until that very position is confirmed.
alter table charge_stations
  add is_doubted boolean not null default false,
  add confirmed_position double precision[];

create view placed_charge_stations as
select id, name, address, operator, operator_name, station_type, is_highway, parking_fee, hours_text, lat, lng
from charge_stations where not is_doubted or confirmed_position = array[lat, lng];

-- Estimates were not checked. One with another name than its station's is made again at the next price file.
update fuel_estimates set name = '';
