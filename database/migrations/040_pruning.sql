-- The last call, to the hour. Those who are here already count from the upgrade.
ALTER TABLE users ADD seen_at timestamptz NOT NULL DEFAULT now();

-- A revocation with neither of these is kept for good.
ALTER TABLE revocations
  -- Set for one session of an account, which the account's own revocation then covers.
  ADD account_id uuid REFERENCES users ON DELETE CASCADE,
  -- Set for a guest, whose token opens nothing that a new guest's would not.
  ADD kept_until timestamptz;
CREATE INDEX ON revocations (account_id) WHERE account_id IS NOT NULL;
