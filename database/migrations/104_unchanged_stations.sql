-- A digest of the description as it was given. A station that is given the same again only gets the new time.
alter table fuel_stations add digest text;
