-- Up Migration

CREATE TABLE subscriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders an account's subscriptions without relying on the clocks of different copies.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  country text NOT NULL,
  payer_email text NOT NULL,
  price_centavos integer NOT NULL,
  provider_id text UNIQUE,
  checkout_url text,
  mandate text NOT NULL DEFAULT 'pending' CHECK (mandate IN ('pending', 'authorized', 'paused', 'cancelled')),
  charges jsonb NOT NULL DEFAULT '[]',
  charge_summary jsonb NOT NULL,
  changed_at timestamptz NOT NULL,
  next_check_at timestamptz
);
CREATE INDEX ON subscriptions (account_id);
CREATE INDEX ON subscriptions (next_check_at);
CREATE UNIQUE INDEX one_open_subscription_per_account ON subscriptions (account_id) WHERE mandate <> 'cancelled';

-- Subscriptions of deleted accounts that the provider has yet to cancel.
CREATE TABLE pending_cancellations (
  provider_id text PRIMARY KEY,
  country text NOT NULL,
  next_attempt_at timestamptz NOT NULL
);
