-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Stored in lower case, so that the unique constraint ignores case.
  email text NOT NULL UNIQUE,
  email_verified_at timestamptz,
  password_hash text,
  display_name text,
  sport text,
  locale text NOT NULL,
  reminder_time time,
  health_sync_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  -- Until this instant the session may set a password without the current one.
  password_reset_expires_at timestamptz
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE magic_links (
  token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  locale text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX push_tokens_user_id ON push_tokens (user_id);

-- Outlives the user as the record of the deletion, so user_id has no foreign key.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  completed_at timestamptz NOT NULL
);

-- The ids of applied offline operations.
CREATE TABLE operations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- The effective occurredAt, which a repeat needs to find the record that it wrote.
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- The layout is that of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
