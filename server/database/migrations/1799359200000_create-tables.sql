CREATE TABLE displays (
  code text PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  join_failures jsonb NOT NULL DEFAULT '{"devices": [], "failureTimes": []}',
  last_used_at timestamptz NOT NULL DEFAULT now()
);

-- next_deadline and instance_ids are derived from state, for the periodic scan.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  display_code text NOT NULL UNIQUE REFERENCES displays,
  state jsonb NOT NULL,
  next_deadline timestamptz,
  instance_ids uuid[] NOT NULL DEFAULT '{}'
);

-- One row for each running server process.
CREATE TABLE instances (
  id uuid PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL DEFAULT now(),
  -- The start of the current run of uninterrupted heartbeats.
  healthy_since timestamptz NOT NULL DEFAULT now()
);

-- Counters per client address. rate-limiter-flexible defines the columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
