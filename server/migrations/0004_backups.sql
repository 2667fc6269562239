-- Up Migration

CREATE TABLE backups (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  country text NOT NULL,
  revision integer NOT NULL,
  saved_at timestamptz NOT NULL,
  -- Totals over backup_units, so that a push does not read the whole history.
  unit_count integer NOT NULL,
  byte_count integer NOT NULL
);

-- The highest revision of the account's backup that the server has sent to this session.
ALTER TABLE sessions ADD COLUMN sent_revision integer NOT NULL DEFAULT 0;

CREATE TABLE backup_units (
  account_id uuid NOT NULL REFERENCES backups ON DELETE CASCADE,
  key text NOT NULL,
  revision integer NOT NULL,
  format_version smallint NOT NULL,
  -- UTF-8. A text column would refuse the character U+0000.
  document bytea NOT NULL,
  PRIMARY KEY (account_id, key),
  UNIQUE (account_id, revision)
);
