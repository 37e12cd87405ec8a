-- Named places for destination search. `region` is set where the source gives one.
CREATE TABLE places (
  name text NOT NULL,
  kind text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  region text,
  PRIMARY KEY (name, kind, lat, lng)
);
