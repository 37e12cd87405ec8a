-- What is null is unknown, and rules out no recall.
ALTER TABLE model_subscriptions ADD year integer, ADD powertrain text, ADD fuel_type text;

-- The connectors that a session's free-slot alerts count. With none, or with no row, every charger counts.
CREATE TABLE charger_subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL,
  connectors text[] NOT NULL,
  PRIMARY KEY (user_id, session_id)
);

-- The user's sessions that an alert is not for, as their cars take other connectors.
ALTER TABLE alerts ADD hidden_from uuid[] NOT NULL DEFAULT '{}';
