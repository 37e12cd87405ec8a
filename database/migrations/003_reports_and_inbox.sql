CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The app's own id, by which a report that is sent twice is kept once.
  client_id text NOT NULL,
  station_id text NOT NULL,
  type text NOT NULL,
  text text NOT NULL,
  app_version text,
  -- When the driver wrote it, which offline can be long before it is received.
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, client_id)
);

CREATE TABLE inbox_items (
  id text PRIMARY KEY,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  barcode text,
  popup boolean NOT NULL,
  published_at timestamptz NOT NULL,
  expires_at timestamptz
);
