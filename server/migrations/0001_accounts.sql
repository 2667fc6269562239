-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- YYYY-MM-DD, in the time zone of the phone that counted the date.
  trial_dates text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE one_time_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  remaining_guess_count smallint NOT NULL,
  expires_at timestamptz NOT NULL
);
