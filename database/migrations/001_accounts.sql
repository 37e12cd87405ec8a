CREATE TABLE secrets (
  name text PRIMARY KEY,
  value text NOT NULL
);

-- A guest gets a row with their first write, and has no email.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  password_hash text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((email IS NULL) = (password_hash IS NULL))
);

-- Ids of sessions that were signed out and of users that were deleted.
CREATE TABLE revocations (
  id uuid PRIMARY KEY
);

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  station_id text NOT NULL,
  id text NOT NULL,
  kind text NOT NULL,
  nickname text,
  fuel_type text,
  target_price integer,
  -- New whenever the fuel or the target changes, which arms the target afresh.
  target_id uuid NOT NULL DEFAULT gen_random_uuid(),
  notify_free_slot boolean NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, station_id)
);
CREATE INDEX ON favorites (station_id);

-- Edits already applied, so that a repeat after a lost reply cannot undo a later one.
CREATE TABLE favorite_edits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edit_id text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, edit_id)
);

-- Cars and regions are set on each phone, so each session has its own and a user hears of them all.
CREATE TABLE subsidy_subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL,
  region_code text NOT NULL,
  PRIMARY KEY (user_id, session_id, region_code)
);
CREATE INDEX ON subsidy_subscriptions (region_code);

CREATE TABLE model_subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL,
  position integer NOT NULL,
  model_code text,
  model_name text NOT NULL,
  PRIMARY KEY (user_id, session_id, position)
);
