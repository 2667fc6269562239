-- Up Migration

-- The last good snapshot of each country. `gzip_body` is the response, ready to send.
CREATE TABLE fuel_snapshots (
  country text PRIMARY KEY,
  fetched_at timestamptz NOT NULL,
  listed_count integer NOT NULL,
  etag text NOT NULL,
  gzip_body bytea NOT NULL
);

-- The copy of the server that moves `due_at` forward does the refresh.
CREATE TABLE fuel_refreshes (
  country text PRIMARY KEY,
  due_at timestamptz NOT NULL
);
