-- Up Migration

-- rate-limiter-flexible fixes the names and order of these columns. `expire` is epoch ms.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
