CREATE TABLE operators (
  name text PRIMARY KEY,
  password_hash text NOT NULL
);

-- Only a token's hash is kept, so a copy of the database signs nobody in.
CREATE TABLE operator_sessions (
  token_hash text PRIMARY KEY,
  operator text NOT NULL REFERENCES operators ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

ALTER TABLE reports
  ADD resolved_at timestamptz,
  ADD resolved_by text,
  ADD note text;
CREATE INDEX ON reports (id) WHERE resolved_at IS NULL;
