-- Ids follow commit order, with no gaps.
CREATE TABLE changes (
  id bigint PRIMARY KEY,
  change json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Ids follow commit order, so an id is a cursor. An alert with no user is for everyone.
CREATE TABLE alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  target_id text NOT NULL,
  data jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON alerts (user_id, id);

-- Targets that have alerted and wait for the price to rise above them. Kept apart from favorites,
-- so that a price import and a driver's edit never wait for each other's rows.
CREATE TABLE reached_targets (
  target_id uuid PRIMARY KEY
);
